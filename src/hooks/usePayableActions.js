import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../api/account';
import { useVoidInvoice } from '../api/invoices';
import { useVoidLink } from '../api/links';
import { useConfirm } from '../components/ConfirmDialog';
import { showErrorToast, showToast } from '../components/Toast';
import { isTemplate } from '../utils/invoiceText';
import { useAdapters } from './useAdapters';
import { useIsOnline } from './useIsOnline';
import { useMoney } from './useMoney';

const OPEN_STATES = ['active', 'sent', 'viewed', 'overdue'];

export function canVoid(payable) {
  return OPEN_STATES.includes(payable.state);
}

/** Whether a customer can pay at the URL of `payable`. */
export function canShare(payable) {
  return OPEN_STATES.includes(payable.state) && !isTemplate(payable);
}

function getVoidTextKey(payable) {
  if (payable.type !== 'invoice') {
    return 'void.link';
  }
  return isTemplate(payable) ? 'void.series' : 'void.invoice';
}

/** Functions that take a link or an invoice. Each reports its own result to the user. */
export function usePayableActions() {
  const { t } = useTranslation('links');
  const navigation = useNavigation();
  const { alerts, share } = useAdapters();
  const { merchant } = useAccount();
  const { formatMoney } = useMoney();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const voidLink = useVoidLink();
  const voidInvoice = useVoidInvoice();

  async function sharePayable({ title, amountMinor, currency, url }) {
    const request = t(title ? 'share.titledMessage' : 'share.message', {
      amount: formatMoney(amountMinor, currency),
      business: merchant.name,
      title,
    });
    try {
      await share.shareText({
        title: title || merchant.name,
        message: `${request}\n${url}`,
      });
      // The merchant is now waiting for a payment, so the system prompt has an evident purpose.
      await alerts.requestPermission();
    } catch (error) {
      showErrorToast(error);
    }
  }

  function duplicatePayable({ id, type }) {
    navigation.navigate(type === 'invoice' ? 'InvoiceEditor' : 'LinkEditor', {
      duplicateOfId: id,
    });
  }

  async function voidPayable(payable) {
    if (!isOnline) {
      showToast(t('offline.required'), 'error');
      return;
    }
    const textKey = getVoidTextKey(payable);
    const isConfirmed = await confirm({
      icon: 'cancel',
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`),
      confirmLabel: t(`${textKey}.confirm`),
      cancelLabel: t('void.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const mutation = payable.type === 'invoice' ? voidInvoice : voidLink;
    try {
      await mutation.mutateAsync(payable.id);
      showToast(t(`${textKey}.done`));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { sharePayable, duplicatePayable, voidPayable };
}
