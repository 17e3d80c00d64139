import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../api/account';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { showErrorToast } from '../../../components/Toast';
import { useAdapters } from '../../../hooks/useAdapters';
import { useMoney } from '../../../hooks/useMoney';
import { DarkLayout } from './DarkLayout';
import { LiveStatus } from './LiveStatus';
import { PageActions } from './PageActions';
import { StateMessage } from './StateMessage';

/** A charge as a link. For a new attempt, the share sheet opens at once. */
export function LinkView({
  payment,
  status,
  isNewAttempt,
  onChooseMethod,
  onFinish,
}) {
  const { t } = useTranslation('charge');
  const { merchant } = useAccount();
  const { share } = useAdapters();
  const { formatMoney } = useMoney();
  const { charge, draft } = payment;

  function shareLink() {
    const message = t('link.shareMessage', {
      business: merchant.name,
      amount: formatMoney(draft.totalMinor, draft.currency),
      url: charge.url,
    });
    share.shareText({ title: merchant.name, message }).catch(showErrorToast);
  }

  const openShareSheet = useEffectEvent(shareLink);
  useEffect(() => {
    if (isNewAttempt) {
      openShareSheet();
    }
  }, [isNewAttempt]);

  return (
    <DarkLayout
      title={t('methods.link')}
      draft={draft}
      action={
        <IconButton
          icon="share-variant-outline"
          label={t('link.shareAgain')}
          onPress={shareLink}
        />
      }
      footer={
        <>
          <PageActions url={charge.url} onChooseMethod={onChooseMethod} />
          <Button variant="gold" title={t('newCharge')} onPress={onFinish} />
        </>
      }
    >
      <StateMessage
        icon="link-variant"
        title={t('link.title')}
        message={t('link.message')}
      />
      <LiveStatus payment={payment} status={status} />
    </DarkLayout>
  );
}
