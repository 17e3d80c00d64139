import { useTranslation } from 'react-i18next';

import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { colors } from '../../../constants/colors';
import { useCountdown } from '../../../hooks/useCountdown';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { DarkLayout } from './DarkLayout';
import { FittedQrCode } from './FittedQrCode';
import { LiveStatus } from './LiveStatus';
import { PageActions } from './PageActions';
import { StateMessage } from './StateMessage';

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
      <FittedQrCode url={charge.url} />
      <LiveStatus payment={payment} status={status} />
      <Instructions expiresAt={charge.expiresAt} />
    </DarkLayout>
  );
}
