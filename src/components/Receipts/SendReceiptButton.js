import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../Button';
import { showErrorToast } from '../Toast';
import { SendReceiptSheet } from './SendReceiptSheet';
import { useReceiptSender } from './useReceiptSender';

/** Sends in one tap when the payer's email is known, and otherwise asks for it. */
export function SendReceiptButton({ transaction, variant, style }) {
  const { t } = useTranslation('receipts');
  const isOnline = useIsOnline();
  const { sendReceipt, isSending } = useReceiptSender(transaction.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handlePress() {
    if (transaction.payerEmail) {
      sendReceipt(transaction.payerEmail).catch(showErrorToast);
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Button
        title={t('send')}
        icon="email-outline"
        variant={variant}
        style={style}
        disabled={!isOnline}
        accessibilityHint={isOnline ? undefined : t('offline.required')}
        isLoading={isSending}
        onPress={handlePress}
      />
      <SendReceiptSheet
        transaction={transaction}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
