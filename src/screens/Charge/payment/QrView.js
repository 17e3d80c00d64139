import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { colors } from '../../../constants/colors';
import { radii } from '../../../constants/layout';
import { useCountdown } from '../../../hooks/useCountdown';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { DarkLayout } from './DarkLayout';
import { LiveStatus } from './LiveStatus';
import { PageActions } from './PageActions';
import { StateMessage } from './StateMessage';

// What the rest of the screen needs beside the code, and above and below it.
const RESERVED_WIDTH = 124;
const RESERVED_HEIGHT = 420;
const MIN_CODE_SIZE = 180;

function Code({ url }) {
  const { t } = useTranslation('charge');
  const { width, height } = useWindowDimensions();
  const freeSize = Math.min(width - RESERVED_WIDTH, height - RESERVED_HEIGHT);
  return (
    <View style={styles.halo}>
      <View accessible role="img" aria-label={t('qr.code')} style={styles.code}>
        <QRCode
          value={url}
          size={Math.max(freeSize, MIN_CODE_SIZE)}
          color={colors.ink}
          backgroundColor={colors.white}
        />
      </View>
    </View>
  );
}

function Instructions({ expiresAt }) {
  const { t } = useTranslation('charge');
  const countdown = useCountdown(expiresAt ? Date.parse(expiresAt) : 0);
  return (
    <Caption color={colors.textOnDark} isCentered>
      {t('qr.instruction')}
      {'\n'}
      {countdown.remainingSeconds > 0
        ? t('qr.expiresIn', { time: countdown.text })
        : t('qr.noApp')}
    </Caption>
  );
}

export function QrView({ payment, status, onSwitchMethod, onChooseMethod }) {
  const { t } = useTranslation('charge');
  const isOnline = useIsOnline();
  const { charge, draft } = payment;

  if (status === 'expired') {
    return (
      <DarkLayout
        title={t('qr.title')}
        draft={draft}
        footer={
          <>
            <Button
              variant="gold"
              icon="refresh"
              title={t('qr.renew')}
              disabled={!isOnline}
              onPress={() => onSwitchMethod('qr')}
            />
            <Button
              variant="onDark"
              title={t('otherMethod')}
              onPress={onChooseMethod}
            />
          </>
        }
      >
        <StateMessage
          icon="timer-sand-complete"
          title={t('statuses.expired')}
          message={t(isOnline ? 'qr.expiredMessage' : 'offlineReason')}
        />
      </DarkLayout>
    );
  }
  return (
    <DarkLayout
      title={t('qr.title')}
      draft={draft}
      action={
        <IconButton
          icon="share-variant-outline"
          label={t('methodSheet.link.title')}
          disabled={!isOnline}
          onPress={() => onSwitchMethod('link')}
        />
      }
      footer={<PageActions url={charge.url} onChooseMethod={onChooseMethod} />}
    >
      <Code url={charge.url} />
      <LiveStatus payment={payment} status={status} />
      <Instructions expiresAt={charge.expiresAt} />
    </DarkLayout>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: 8,
    borderRadius: radii.sheet + 8,
    backgroundColor: colors.goldSurfaceOnDark,
  },
  // The padding is the quiet zone that scanners need.
  code: {
    padding: 28,
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
  },
});
