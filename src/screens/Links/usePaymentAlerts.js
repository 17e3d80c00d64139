import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecentPayments } from '../../api/payables';
import { invalidateServerData } from '../../api/queryCache';
import { showToast } from '../../components/Toast';
import { useAdapters } from '../../hooks/useAdapters';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../utils/bidi';

/** Shows a system alert, or a toast when the user has not allowed alerts. */
async function presentAlert(alerts, alert) {
  if (await alerts.requestPermission()) {
    await alerts.showAlert(alert);
  } else {
    showToast(joinDetails(alert.title, alert.body));
  }
}

/** Alerts once for each payment of a link or invoice that arrives while the app is running. */
export function usePaymentAlerts() {
  const { t } = useTranslation('links');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { alerts } = useAdapters();
  const { formatMoney } = useMoney();
  const payments = useRecentPayments().data;
  const knownIdsRef = useRef(null);

  useEffect(
    () =>
      alerts.subscribeToPresses(({ transactionId }) => {
        // Every subscriber also receives the presses of other features' alerts.
        if (transactionId) {
          navigation.navigate('TransactionDetail', { id: transactionId });
        }
      }),
    [alerts, navigation],
  );

  useEffect(() => {
    if (!payments) {
      return;
    }
    // The first response holds the payments from before this start of the app.
    knownIdsRef.current ??= new Set(payments.map(({ id }) => id));
    const newPayments = payments.filter(
      ({ id }) => !knownIdsRef.current.has(id),
    );
    for (const payment of newPayments) {
      knownIdsRef.current.add(payment.id);
      const amount = formatMoney(payment.amountMinor, payment.currency);
      presentAlert(alerts, {
        id: payment.id,
        title: t('alert.title', { amount }),
        body: joinDetails(
          payment.title || t('paymentLink'),
          payment.payerName ?? payment.payerEmail,
        ),
        data: { transactionId: payment.id },
      }).catch(console.error);
    }
    if (newPayments.length > 0) {
      invalidateServerData(queryClient);
    }
  }, [payments, alerts, formatMoney, queryClient, t]);
}
