import { useEffect, useState } from 'react';

import { colors } from '../../src/constants/colors';

const MAX_ENTRY_COUNT = 3;

function readActivity() {
  const { shares, alerts } = window.phone;
  return {
    Shared: shares.map(({ message }) => message),
    Alerted: alerts.map(({ title, body }) => `${title}: ${body}`),
  };
}

/** Splitting on a captured pattern puts the URLs at the odd indexes. */
function LinkedText({ text }) {
  return text.split(/(https?:\/\/[\x21-\x7E]+)/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    ),
  );
}

/** The latest texts that the app handed to the share sheet or showed as an alert. */
export function PhoneActivity() {
  const [activity, setActivity] = useState(readActivity);

  useEffect(() => {
    const refresh = () => setActivity(readActivity());
    window.addEventListener('phoneactivity', refresh);
    return () => window.removeEventListener('phoneactivity', refresh);
  }, []);

  const entries = Object.entries(activity).flatMap(([kind, texts]) =>
    texts
      .slice(-MAX_ENTRY_COUNT)
      .reverse()
      .map(text => ({ kind, text })),
  );
  if (entries.length === 0) {
    return <p style={styles.empty}>Shared links and alerts appear here.</p>;
  }
  return entries.map(({ kind, text }, index) => (
    <p key={index} style={styles.entry}>
      <strong>{kind}</strong>
      <span dir="auto" style={styles.text}>
        <LinkedText text={text} />
      </span>
    </p>
  ));
}

const styles = {
  empty: { margin: 0, color: colors.textSecondary },
  entry: { margin: 0 },
  text: { display: 'block', overflowWrap: 'anywhere', whiteSpace: 'pre-line' },
};
