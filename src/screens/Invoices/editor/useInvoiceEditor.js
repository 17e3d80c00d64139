import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendInvoice } from '../../../api/invoices';
import { validateWithToast } from '../../../components/Documents/validateWithToast';
import { showErrorToast, showToast } from '../../../components/Toast';
import { useApiForm } from '../../../hooks/useApiForm';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { describeSendResult } from '../../../utils/invoiceText';
import { calculateTotals } from '../../../utils/totals';
import { useConfirmSend } from '../useConfirmSend';
import { invoiceSchema } from './invoiceForm';
import { useInvoiceSaver } from './useInvoiceSaver';

/**
 * The editor's Formik `form` and its actions. `submit(intent)` saves the draft and its files, then
 * for 'send' sends it, for 'save' leaves the editor, and for 'upload' stays.
 */
export function useInvoiceEditor({ initialValues, id, draftId }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const confirmSend = useConfirmSend();
  const sendInvoice = useSendInvoice();
  const { saveInvoice, savedId, uploads } = useInvoiceSaver({ id, draftId });
  const intentRef = useRef(null);
  const form = useApiForm({
    initialValues,
    validationSchema: invoiceSchema,
    onSubmit: handleSubmit,
  });
  const allowLeaving = useDiscardGuard(form.dirty);

  /** `invoiceId` is null for a draft that is only on this phone, which has no detail screen. */
  function leaveEditor(invoiceId) {
    allowLeaving();
    if (!invoiceId) {
      navigation.popTo('Home', { screen: 'Links' });
    } else if (id) {
      navigation.goBack();
    } else {
      navigation.replace('InvoiceDetail', { id: invoiceId });
    }
  }

  async function confirmRecipient(values) {
    if (!values.recipientEmail) {
      showToast(t('errors.email'), 'error');
      return false;
    }
    return confirmSend({ ...values, ...calculateTotals(values) });
  }

  async function saveAndContinue(values, intent) {
    const { invoiceId, attachments } = await saveInvoice(values);
    form.resetForm({
      values: { ...values, attachments },
      isSubmitting: true,
      submitCount: 1,
    });
    if (attachments.some(attachment => attachment.file)) {
      showToast(t('editor.savedWithoutFiles'), 'error');
    } else if (intent === 'send' && invoiceId) {
      showToast(describeSendResult(await sendInvoice.mutateAsync(invoiceId)));
      leaveEditor(invoiceId);
    } else {
      if (invoiceId) {
        showToast(t('editor.saved'));
      }
      if (intent !== 'upload') {
        leaveEditor(invoiceId);
      }
    }
  }

  async function handleSubmit(values) {
    const intent = intentRef.current;
    if (intent === 'send' && !(await confirmRecipient(values))) {
      return;
    }
    try {
      await saveAndContinue(values, intent);
    } catch (error) {
      // An earlier Send whose response was lost, or another member, has sent or voided it.
      if (error.code === 'not_a_draft' && savedId) {
        showToast(t('editor.noLongerDraft'), 'error');
        leaveEditor(savedId);
        return;
      }
      // The field that shows this refusal may be off screen.
      if (error.fields) {
        showErrorToast(error);
      }
      throw error;
    }
  }

  async function submit(intent) {
    intentRef.current = intent;
    form.submitForm();
    await validateWithToast(form);
  }

  return {
    form,
    submit,
    leaveEditor,
    uploads,
    isOnServer: Boolean(savedId),
    pendingIntent: form.isSubmitting ? intentRef.current : null,
  };
}
