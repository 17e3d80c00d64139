import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { useApiForm } from '../../hooks/useApiForm';
import { emailRule } from '../../utils/validation';
import { Button } from '../Button';
import { OnlineButton } from '../OnlineButton';
import { Sheet } from '../Sheet';
import { FormField, inputKinds } from '../TextField';
import { useReceiptSender } from './useReceiptSender';
import { useShareReceipt } from './useShareReceipt';

const validationSchema = yup.object({ toEmail: emailRule });

function ReceiptForm({ transaction, initialEmail = '', onClose }) {
  const { t } = useTranslation('receipts');
  const { sendReceipt } = useReceiptSender(transaction.id);
  const { shareReceipt, canShare } = useShareReceipt(transaction);
  const form = useApiForm({
    initialValues: { toEmail: initialEmail },
    validationSchema,
    async onSubmit({ toEmail }) {
      await sendReceipt(toEmail.trim());
      onClose();
    },
  });

  return (
    <>
      <FormField
        form={form}
        name="toEmail"
        label={t('email')}

        icon="email-outline"
        {...inputKinds.email}
        // The address is the customer's, so the phone's own must not be suggested.
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <OnlineButton
        title={t('sendByEmail')}

        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button
        variant="text"
        icon="share-variant-outline"
        title={t('shareInstead')}
        disabled={!canShare}
        onPress={shareReceipt}
      />
    </>
  );
}

export function SendReceiptSheet({ isOpen, onClose, ...formProps }) {
  const { t } = useTranslation('receipts');
  return (
    <Sheet title={t('send')} isOpen={isOpen} onClose={onClose}>
      <ReceiptForm onClose={onClose} {...formProps} />
    </Sheet>
  );
}
