import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../api/account';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ScreenFooter } from '../../../components/Screen';
import { SettingRow } from '../../../components/SettingRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePayableActions } from '../../../hooks/usePayableActions';
import { isPayable, isTemplate } from '../../../utils/invoiceText';
import { MarkPaidSheet } from './MarkPaidSheet';
import { useInvoiceActions } from './useInvoiceActions';

/** The actions that the footer has no room for. */
export function InvoiceActionRows({ invoice }) {
  const { t } = useTranslation('invoices');
  const { canTakePayments } = useAccount();
  const isOnline = useIsOnline();
  const { duplicatePayable, voidPayable } = usePayableActions();
  const { copyLink, deleteDraft, resendEmail, isPending } =
    useInvoiceActions(invoice);
  const isDraft = invoice.state === 'draft';
  const isOpen = isPayable(invoice);
  const isBlocked = !isOnline || isPending;

  const rows = [
    (isOpen || invoice.state === 'paid') && {
      icon: 'email-sync-outline',
      title: t('resend.action'),
      disabled: isBlocked || !canTakePayments,
      onPress: resendEmail,
    },
    isOpen && {
      icon: 'content-copy',
      title: t('actions.copyLink'),
      onPress: copyLink,
    },
    (isOpen || isDraft) && {
      icon: 'content-duplicate',
      title: t('detail.duplicate'),
      onPress: () => duplicatePayable(invoice),
    },
    isOpen && {
      icon: 'cancel',
      title: t('detail.void'),
      isDestructive: true,
      disabled: isBlocked,
      onPress: () => voidPayable(invoice),
    },
    isDraft && {
      icon: 'trash-can-outline',
      title: t('documents:drafts.delete'),
      isDestructive: true,
      disabled: isBlocked,
      onPress: deleteDraft,
    },
  ].filter(Boolean);

  return rows.length > 0 ? (
    <RowGroup>
      {rows.map(row => (
        <SettingRow key={row.icon} {...row} />
      ))}
    </RowGroup>
  ) : null;
}

function DraftFooter({ invoice }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { canTakePayments } = useAccount();
  const isOnline = useIsOnline();
  const { sendDraft, isPending } = useInvoiceActions(invoice);
  return (
    <ScreenFooter>
      <Button
        variant="secondary"
        icon="pencil-outline"
        title={t('actions.edit')}
        disabled={!isOnline || isPending}
        onPress={() => navigation.navigate('InvoiceEditor', { id: invoice.id })}
      />
      <Button
        icon="send-outline"
        title={t(isTemplate(invoice) ? 'send.start' : 'send.action')}
        disabled={!isOnline || !canTakePayments}
        isLoading={isPending}
        onPress={sendDraft}
      />
    </ScreenFooter>
  );
}

export function InvoiceFooter({ invoice }) {
  const { t } = useTranslation('invoices');
  const isOnline = useIsOnline();
  const { duplicatePayable, sharePayable, voidPayable } = usePayableActions();
  const { markUnpaid, isPending } = useInvoiceActions(invoice);
  const [isMarkingPaid, setIsMarkingPaid] = useState(false);

  if (invoice.state === 'draft') {
    return <DraftFooter invoice={invoice} />;
  }
  return (
    <>
      {isPayable(invoice) ? (
        <ScreenFooter>
          <Button
            variant="secondary"
            icon="check"
            title={t('markPaid.action')}
            disabled={!isOnline}
            onPress={() => setIsMarkingPaid(true)}
          />
          <Button
            icon="share-variant-outline"
            title={t('actions.share')}
            onPress={() => sharePayable(invoice)}
          />
        </ScreenFooter>
      ) : (
        <ScreenFooter>
          {invoice.nextIssueDate && (
            <Button
              variant="secondary"
              title={t('series.stop')}
              disabled={!isOnline}
              onPress={() => voidPayable(invoice)}
            />
          )}
          {invoice.manualPaymentMethod && (
            <Button
              variant="secondary"
              title={t('markUnpaid.action')}
              disabled={!isOnline}
              isLoading={isPending}
              onPress={markUnpaid}
            />
          )}
          <Button
            icon="content-duplicate"
            title={t('detail.duplicate')}
            onPress={() => duplicatePayable(invoice)}
          />
        </ScreenFooter>
      )}
      <MarkPaidSheet
        isOpen={isMarkingPaid}
        onClose={() => setIsMarkingPaid(false)}
        invoice={invoice}
      />
    </>
  );
}
