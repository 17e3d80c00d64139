import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { ChallengeSheet } from '../../CardPresent/ChallengeSheet';
import { isCardMethod } from '../tracking/paymentStatus';
import { usePaymentTracker } from '../tracking/usePayments';
import { DarkLayout } from './DarkLayout';
import { StateMessage } from './StateMessage';

/** Returns the key of the title and message under `progress` in the translations. */
function getTextKey({ method, isUrlExposed }, status, isOnline) {
  if (!isCardMethod(method) && !isUrlExposed) {
    return status === 'sending' ? 'preparing' : 'preparingSlowly';
  }
  if (!isCardMethod(method)) {
    return status === 'sending' ? 'preparing' : 'checkingPage';
  }
  return isOnline ? status : 'offline';
}

/** A payment whose outcome is not known yet. It never offers a second way to pay. */
export function ProgressView({ payment, status, onFinish }) {
  const { t } = useTranslation('charge');
  const tracker = usePaymentTracker();
  const isOnline = useIsOnline();
  const { charge, draft, method } = payment;
  const textKey = getTextKey(payment, status, isOnline);

  return (
    <>
      <DarkLayout
        title={t(`methods.${method}`)}
        draft={draft}
        footer={
          <>
            {status === 'blocked' && (
              <Button
                variant="onDark"
                title={t('progress.cancelOther')}
                disabled={!isOnline}
                onPress={() => tracker.finishAttempt(draft.id, 'cancel')}
              />
            )}
            {status === 'checking' && isCardMethod(method) && (
              <Button
                variant="onDark"
                title={t('progress.leave')}
                onPress={onFinish}
              />
            )}
          </>
        }
      >
        <StateMessage
          title={t(`progress.${textKey}.title`)}
          message={t(`progress.${textKey}.message`)}
        />
      </DarkLayout>
      {status === 'challenge' && (
        <ChallengeSheet
          challengeUrl={charge.transaction.challengeUrl}
          returnUrl={`${charge.url}/attempts/`}
          onFinish={outcome =>
            tracker.finishAttempt(
              draft.id,
              outcome === 'cancelled' ? 'cancel' : 'confirm',
            )
          }
        />
      )}
    </>
  );
}
