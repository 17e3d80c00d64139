import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { invalidateServerData } from '../../api/queryCache';
import { useTransaction } from '../../api/transactions';
import { Button } from '../../components/Button';
import { HeaderStatus, ScreenHeader } from '../../components/Header';
import { HeroAmount } from '../../components/HeroAmount';
import { IconButton } from '../../components/IconButton';
import { NoteHistory } from '../../components/Notes/NoteHistory';
import { OfflineNotice } from '../../components/OfflineNotice';
import { PaymentBreakdown } from '../../components/PaymentBreakdown';
import { ReceiptHistory } from '../../components/Receipts/ReceiptHistory';
import { SendReceiptButton } from '../../components/Receipts/SendReceiptButton';
import { useShareReceipt } from '../../components/Receipts/useShareReceipt';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { QueryContent, getVisibleData } from '../../components/StateViews';
import { TaxDocumentRows } from '../../components/TaxDocumentRows';
import { TransactionStatePill } from '../../components/TransactionRow';
import { useDates } from '../../hooks/useDates';
import { useIsOnline } from '../../hooks/useIsOnline';
import { RefundHistory } from '../Refunds/RefundHistory';
import { UnconfirmedRefundBanner } from '../Refunds/UnconfirmedRefund';
import { OutcomeBanner } from './OutcomeBanner';
import { PayerCard, TransactionFacts } from './TransactionFacts';

function ShareReceiptButton({ transaction }) {
  const { t } = useTranslation('receipts');
  const { shareReceipt, canShare } = useShareReceipt(transaction);
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('share')}
      disabled={!canShare}
      onPress={shareReceipt}
    />
  );
}

function HeaderSummary({ transaction }) {
  const { formatDateTime } = useDates();
  return (
    <>
      <HeroAmount
        amountMinor={transaction.amountMinor}
        currency={transaction.currency}
      />
      <HeaderStatus pill={<TransactionStatePill state={transaction.state} />}>
        {formatDateTime(transaction.createdAt)}
      </HeaderStatus>
    </>
  );
}

function TransactionContent({ transaction }) {
  const { t } = useTranslation('transactions');
  const { can } = useAccount();
  const isCaptured = Boolean(transaction.capturedAt);
  return (
    <>
      {isCaptured && <OfflineNotice message={t('detail.offline')} />}
      <OutcomeBanner transaction={transaction} />
      {can('refunds') && <UnconfirmedRefundBanner transaction={transaction} />}
      <PayerCard transaction={transaction} />
      <PaymentBreakdown transaction={transaction} items={transaction.items} />
      {isCaptured && <RefundHistory transaction={transaction} />}
      <NoteHistory transactionId={transaction.id} />
      <TransactionFacts transaction={transaction} />
      {isCaptured && <ReceiptHistory transaction={transaction} />}
      {isCaptured && (
        <TaxDocumentRows
          // A completed refund adds a credit note, which a remount fetches.
          key={transaction.refundedMinor}
          transactionId={transaction.id}
        />
      )}
    </>
  );
}

export function TransactionDetailScreen({ navigation, route }) {
  const { t } = useTranslation('transactions');
  const { can } = useAccount();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const query = useTransaction(route.params.id);
  const transaction = getVisibleData(query);
  const isCaptured = Boolean(transaction?.capturedAt);

  // Notes, refunds, receipts and documents each have a query of their own.
  const refetchSections = () => invalidateServerData(queryClient);

  return (
    <Screen>
      <ScreenHeader
        title={t('detail.title')}
        action={isCaptured && <ShareReceiptButton transaction={transaction} />}
      >
        {transaction && <HeaderSummary transaction={transaction} />}
      </ScreenHeader>
      <ScreenBody onRefresh={refetchSections}>
        <QueryContent query={query}>
          {data => <TransactionContent transaction={data} />}
        </QueryContent>
      </ScreenBody>
      {isCaptured && (
        <ScreenFooter>
          {can('refunds') && transaction.refundableMinor > 0 && (
            <Button
              variant="secondary"
              icon="arrow-u-left-top"
              title={t('refunds:action')}
              disabled={!isOnline}
              onPress={() =>
                navigation.navigate('Refund', { id: transaction.id })
              }
            />
          )}
          <SendReceiptButton transaction={transaction} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
