import { useState, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';

import { colors } from '../../src/constants/colors';
import { latinFonts } from '../../src/constants/fonts';
import {
  CARD_ENTRY_OUTCOMES,
  getSimulation,
  subscribeToSimulation,
  updateSimulation,
} from '../standIns/simulation';
import { PhoneActivity } from './PhoneActivity';
import { signInAs } from './signInAs';
import { urls } from './urls';

// The width from which index.html makes room for the panel.
const MIN_WINDOW_WIDTH = 800;
const TEST_LOGINS = {
  Owner: 'owner@example.com',
  Manager: 'manager@example.com',
  Staff: 'staff@example.com',
};
const SWITCH_LABELS = {
  isOnline: 'Online',
  isTapToPaySupported: 'Tap to Pay supported',
  isNfcEnabled: 'NFC on',
  isWebPageReachable: 'Web pages load',
  isCameraAvailable: 'Has a camera',
  isCameraAccessGranted: 'Camera allowed',
  isContactsAccessGranted: 'Contacts allowed',
};
// Each option is [label, value].
const CHOICES = {
  cardEntryOutcome: {
    label: 'Outcome',
    options: CARD_ENTRY_OUTCOMES.map(value => [value, value]),
  },
  tappedWallet: {
    label: 'Tapped with',
    options: [
      ['Card', null],
      ['Apple Pay', 'apple_pay'],
      ['Google Pay', 'google_pay'],
    ],
  },
  tokenizationDelayMs: {
    label: 'Speed',
    options: [
      ['Instant', 0],
      ['Slow (5 s)', 5000],
    ],
  },
};

function Section({ title, children }) {
  return (
    <section style={styles.section}>
      <h2 style={styles.heading}>{title}</h2>
      {children}
    </section>
  );
}

function TestLogins() {
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function signIn(email) {
    setIsSigningIn(true);
    setErrorMessage(null);
    await signInAs(email).catch(error => setErrorMessage(error.message));
    setIsSigningIn(false);
  }

  return (
    <>
      <div style={styles.row}>
        {Object.entries(TEST_LOGINS).map(([role, email]) => (
          <button
            key={role}
            title={email}
            disabled={isSigningIn}
            onClick={() => signIn(email)}
            style={{ ...styles.button, ...(isSigningIn && styles.disabled) }}
          >
            {role}
          </button>
        ))}
      </div>
      {errorMessage && (
        <span role="alert" style={styles.error}>
          {errorMessage}
        </span>
      )}
      <a href={urls.inbox} target="_blank" rel="noreferrer">
        Open the mail inbox
      </a>
    </>
  );
}

function Switches({ simulation }) {
  return Object.entries(SWITCH_LABELS).map(([name, label]) => (
    <label key={name} style={styles.row}>
      {label}
      <input
        type="checkbox"
        checked={simulation[name]}
        onChange={({ target }) => updateSimulation({ [name]: target.checked })}
      />
    </label>
  ));
}

function Choices({ simulation }) {
  return Object.entries(CHOICES).map(([name, { label, options }]) => (
    <label key={name} style={styles.row}>
      {label}
      <select
        value={options.findIndex(([, value]) => value === simulation[name])}
        onChange={({ target }) =>
          updateSimulation({ [name]: options[target.value][1] })
        }
        style={styles.select}
      >
        {options.map(([optionLabel], index) => (
          <option key={optionLabel} value={index}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  ));
}

/** Signs in as a test login and steers the simulated phone. */
export function ControlPanel() {
  const simulation = useSyncExternalStore(subscribeToSimulation, getSimulation);
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) {
    return null;
  }
  return (
    <aside aria-label="Preview controls" style={styles.panel}>
      <Section title="Sign in as">
        <TestLogins />
      </Section>
      <Section title="Phone">
        <Switches simulation={simulation} />
      </Section>
      <Section title="Card entry">
        <Choices simulation={simulation} />
      </Section>
      <Section title="Activity">
        <PhoneActivity />
      </Section>
    </aside>
  );
}

const styles = {
  panel: {
    display: 'grid',
    gap: 10,
    maxHeight: 'calc(100vh - 32px)',
    overflowY: 'auto',
    color: colors.ink,
    accentColor: colors.ink,
    font: `14px/1.35 ${latinFonts.regular}, sans-serif`,
  },
  section: {
    display: 'grid',
    gap: 8,
    padding: 14,
    borderRadius: 20,
    background: colors.card,
  },
  heading: {
    margin: 0,
    color: colors.textSecondary,
    font: `13px ${latinFonts.semiBold}, sans-serif`,
  },
  row: {
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  button: {
    flex: 'auto',
    height: 36,
    border: 0,
    borderRadius: 18,
    background: colors.ink,
    color: colors.white,
    font: 'inherit',
    cursor: 'pointer',
  },
  disabled: { opacity: 0.45 },
  select: {
    width: 130,
    padding: 4,
    border: `1px solid ${colors.inputBorder}`,
    borderRadius: 8,
    background: colors.card,
    font: 'inherit',
  },
  error: { color: colors.error },
};
