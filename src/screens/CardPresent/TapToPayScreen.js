import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';

import { Button } from '../../components/Button';
import { DarkMessage, DarkScreen } from '../../components/DarkScreen';
import { HeroAmount } from '../../components/HeroAmount';
import { METHOD_ICONS } from '../../constants/payments';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { TapTarget } from './TapTarget';
import { useTapCollection } from './useTapCollection';
import { useTapToPayAvailability } from './useTapToPayAvailability';

const MAX_TARGET_SIZE = 276;
const TARGET_HEIGHT_RATIO = 0.33;

/** The target of each status, and the main `action` that leads on from it. */
const STATUS_VIEWS = {
  preparing: { appearance: 'busy' },
  ready: { appearance: 'pulsing', icon: METHOD_ICONS.tap },
  reading: { appearance: 'pulsing', icon: 'credit-card-wireless-outline' },
  processing: { appearance: 'busy' },
  read_failed: { icon: 'credit-card-wireless-off-outline', action: 'retry' },
  refused: { icon: 'credit-card-off-outline', action: 'retry' },
  timed_out: { icon: 'timer-sand-complete', action: 'retry' },
  cancelled: { icon: 'close', action: 'retry' },
  unreachable: { icon: 'cloud-off-outline', action: 'retry' },
  offline: { icon: 'cloud-off-outline' },
  nfc_off: { icon: 'nfc-variant-off', action: 'openSettings' },
  currency: { icon: 'currency-usd-off' },
  unsupported: { icon: 'cellphone-nfc-off' },
};

function selectStatus({ availabilityStatus, isOnline, tapStatus }) {
  if (availabilityStatus === 'checking') {
    return 'preparing';
  }
  if (availabilityStatus !== 'available') {
    return availabilityStatus;
  }
  return isOnline ? tapStatus : 'offline';
}

export function TapToPayScreen({ navigation, route }) {
  const { draft } = route.params;
  const { t } = useTranslation('cardPresent');
  const { device } = useAdapters();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();

  const { height } = useWindowDimensions();
  const availability = useTapToPayAvailability(draft.currency);
  const tap = useTapCollection(
    draft,
    availability.status === 'available' && isOnline && isFocused,
  );

  const status = selectStatus({
    availabilityStatus: availability.status,
    isOnline,
    tapStatus: tap.status,
  });
  const { appearance = 'stopped', icon, action } = STATUS_VIEWS[status];
  const isQrOnlyOption = status === 'currency' || status === 'unsupported';
  const title = t(`tap.${status}.title`);
  const message = t(`tap.${status}.message`, { currency: draft.currency });
  const actions = {
    retry: tap.retryTap,
    openSettings: () => device.openSettings('nfc'),
  };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  const footer = (
    <>
      {action && (
        <Button
          variant="gold"
          title={t(`actions.${action}`)}
          onPress={actions[action]}
        />
      )}
      <Button
        variant={isQrOnlyOption ? 'gold' : 'onDark'}
        icon={METHOD_ICONS.qr}
        title={t('tap.showQr')}
        disabled={!isOnline || status === 'processing'}
        onPress={() => navigation.replace('Payment', { draft, method: 'qr' })}
      />
    </>
  );

  return (
    <DarkScreen
      title={t('methods.tap')}
      hasCircle={false}
      footer={footer}
      contentStyle={styles.content}
    >
      <TapTarget
        size={Math.min(MAX_TARGET_SIZE, height * TARGET_HEIGHT_RATIO)}
        icon={icon}
        appearance={appearance}
      />
      <DarkMessage
        title={title}
        titleVariant="title"
        message={message}
        style={styles.message}
      >
        <HeroAmount amountMinor={draft.totalMinor} currency={draft.currency} />
      </DarkMessage>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly', gap: 0 },
  // Keeps the target still when a longer message replaces a shorter one.
  message: { minHeight: 130 },
});
