import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useDeleteInvoice,
  useMarkInvoiceUnpaid,
  useResendInvoice,
  useSendInvoice,
} from '../../../api/invoices';
import { useConfirm } from '../../../components/ConfirmDialog';
import { showErrorToast, showToast } from '../../../components/Toast';
import { useAdapters } from '../../../hooks/useAdapters';
import { useMoney } from '../../../hooks/useMoney';
import { isolateLeftToRight } from '../../../utils/bidi';
import { describeSendResult } from '../../../utils/invoiceText';
import { useConfirmSend } from '../useConfirmSend';

/** Runs `mutation` for the invoice `id`, then calls `onSuccess` or shows the refusal. */
function runMutation(mutation, id, onSuccess) {
  // The callbacks of `mutate` are dropped when the result unmounts the caller.
  return mutation.mutateAsync(id).then(onSuccess, showErrorToast);
}

/** The actions that only an invoice has. Each asks first if needed, and reports its result. */
export function useInvoiceActions(invoice) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { clipboard } = useAdapters();
  const { formatMoney } = useMoney();
  const confirm = useConfirm();
  const confirmSend = useConfirmSend();
  const sending = useSendInvoice();
  const resending = useResendInvoice();
  const reopening = useMarkInvoiceUnpaid();
  const deletion = useDeleteInvoice();
  const email = isolateLeftToRight(invoice.recipientEmail);

  async function sendDraft() {
    if (!invoice.recipientEmail) {
      showToast(t('errors.email'), 'error');
    } else if (await confirmSend(invoice)) {
      await runMutation(sending, invoice.id, sentInvoice =>
        showToast(describeSendResult(sentInvoice)),
      );
    }
  }

  async function resendEmail() {
    const isConfirmed = await confirm({
      icon: 'email-sync-outline',
      title: t('resend.title'),
      message: t('resend.message', { email }),
      confirmLabel: t('resend.confirm'),
    });
    if (isConfirmed) {
      await runMutation(resending, invoice.id, () =>
        showToast(t('resend.done', { email })),
      );
    }
  }

  async function markUnpaid() {
    const { number, amountMinor, currency } = invoice;
    const isConfirmed = await confirm({
      icon: 'arrow-u-left-top',
      title: t('markUnpaid.title'),
      message: t('markUnpaid.message', {
        amount: formatMoney(amountMinor, currency),
      }),
      confirmLabel: t('markUnpaid.action'),
    });
    if (isConfirmed) {
      await runMutation(reopening, invoice.id, () =>
        showToast(t('markUnpaid.done', { number })),
      );
    }
  }

  async function deleteDraft() {
    const isConfirmed = await confirm({
      icon: 'trash-can-outline',
      title: t('documents:drafts.deleteTitle'),
      message: t('detail.deleteMessage'),
      confirmLabel: t('documents:drafts.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runMutation(deletion, invoice.id, () => {
        showToast(t('documents:drafts.deleted'));
        navigation.goBack();
      });
    }
  }

  function copyLink() {
    clipboard.copyText(invoice.url);
    showToast(t('linkCopied'));
  }

  return {
    sendDraft,
    resendEmail,
    markUnpaid,
    deleteDraft,
    copyLink,
    isPending: [sending, resending, reopening, deletion].some(
      mutation => mutation.isPending,
    ),
  };
}
