import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReceipts } from '../../api/receipts';
import { useDates } from '../../hooks/useDates';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SectionLabel } from '../AppText';
import { Banner } from '../Banner';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { AddRow } from '../SettingRow';
import { StatusPill } from '../StatusPill';
import { SendReceiptSheet } from './SendReceiptSheet';

const STATUS_TONES = {
  queued: 'warning',
  sent: 'success',
  failed: 'error',
  cancelled: 'neutral',
};

function ReceiptRow({ receipt, onResend }) {
  const { t } = useTranslation('receipts');
  const { formatDateTime } = useDates();
  const { status, toEmail } = receipt;
  return (
    <ListRow
      icon="email-outline"
      title={toEmail}
      subtitle={
        status === 'failed'
          ? t('failedHint')
          : formatDateTime(receipt.sentAt ?? receipt.createdAt)
      }
      subtitleLineCount={2}
      trailing={
        <StatusPill
          title={t(`statuses.${status}`)}
          tone={STATUS_TONES[status]}
        />
      }
      accessibilityHint={t('resend')}
      onPress={onResend}
    />
  );
}

/** The emailed receipts of a captured transaction. Pressing one offers to resend it. */
export function ReceiptHistory({ transaction }) {
  const { t } = useTranslation('receipts');
  const isOnline = useIsOnline();
  const query = useReceipts(transaction.id);
  const [sheet, setSheet] = useState({ isOpen: false, initialEmail: '' });
  const openSheet = initialEmail => setSheet({ isOpen: true, initialEmail });
  const receipts = query.data?.items ?? [];

  return (
    <>
      {query.isError && (
        <Banner
          icon="refresh"
          message={t('loadFailed')}
          onPress={() => query.refetch()}
        />
      )}
      {receipts.length > 0 && (
        <SectionLabel role="heading">{t('title')}</SectionLabel>
      )}
      {(receipts.length > 0 || Boolean(transaction.payerEmail)) && (
        <RowGroup>
          {receipts.map(receipt => (
            <ReceiptRow
              key={receipt.id}
              receipt={receipt}
              onResend={() => openSheet(receipt.toEmail)}
            />
          ))}
          <AddRow
            title={t('sendToAnother')}
            disabled={!isOnline}
            onPress={() => openSheet('')}
          />
        </RowGroup>
      )}
      <SendReceiptSheet
        transaction={transaction}
        {...sheet}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </>
  );
}
