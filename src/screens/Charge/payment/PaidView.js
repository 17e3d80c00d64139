import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { AddNoteSheet } from '../../../components/Notes/AddNoteSheet';
import { PaymentBreakdown } from '../../../components/PaymentBreakdown';
import { SendReceiptButton } from '../../../components/Receipts/SendReceiptButton';
import { useDates } from '../../../hooks/useDates';
import { joinDetails } from '../../../utils/bidi';
import { describeCard } from '../../../utils/paymentText';
import { isCardMethod } from '../tracking/paymentStatus';
import { CheckMark } from './CheckMark';
import { PayoutCard } from './PayoutCard';
import { ResultLayout } from './ResultLayout';

export function PaidView({ payment, onFinish }) {
  const { t } = useTranslation('charge');
  const dates = useDates();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const { method, charge } = payment;
  const { transaction } = charge;
  const isCardUnused =
    payment.isCardUnused ||
    (isCardMethod(method) && transaction.method !== method);

  return (
    <ResultLayout
      tone="success"
      symbol={<CheckMark />}
      title={t('statuses.paid')}
      amountMinor={transaction.amountMinor}
      currency={transaction.currency}
      caption={joinDetails(
        describeCard(transaction),
        dates.formatDateTime(transaction.capturedAt),
      )}
      footer={
        <>
          <View style={styles.row}>
            <SendReceiptButton
              transaction={transaction}
              variant="secondary"
              style={styles.button}
            />
            <Button
              variant="secondary"
              icon="note-plus-outline"
              title={t('result.addNote')}
              onPress={() => setIsNoteOpen(true)}
              style={styles.button}
            />
          </View>
          <Button title={t('newCharge')} onPress={onFinish} />
        </>
      }
    >
      {isCardUnused && (
        <Banner
          tone="info"
          icon="information-outline"
          message={t('result.alreadyPaid')}
        />
      )}
      <PaymentBreakdown transaction={transaction} />
      <PayoutCard expectedDate={transaction.expectedPayoutDate} />
      <AddNoteSheet
        isOpen={isNoteOpen}
        onClose={() => setIsNoteOpen(false)}
        transactionId={transaction.id}
      />
    </ResultLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  button: { flex: 1, paddingHorizontal: 10 },
});
