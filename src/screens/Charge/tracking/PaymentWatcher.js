import { useNavigation } from '@react-navigation/native';
import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateServerData } from '../../../api/queryCache';
import { showErrorToast, showToast } from '../../../components/Toast';
import { useAdapters } from '../../../hooks/useAdapters';
import { useMoney } from '../../../hooks/useMoney';
import { playHaptic } from '../../../utils/haptics';
import { isCardMethod, isResultStatus } from './paymentStatus';
import { usePaymentTracker } from './usePayments';

function useForegroundPolling(tracker) {
  useEffect(() => {
    const updateActivity = () =>
      tracker.setActive(focusManager.isFocused() && onlineManager.isOnline());
    updateActivity();
    const unsubscribeFromFocus = focusManager.subscribe(updateActivity);
    const unsubscribeFromNetwork = onlineManager.subscribe(updateActivity);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      tracker.setActive(false);
    };
  }, [tracker]);
}

/** Reopens a card payment that the previous process left without a result. */
function useResumeAfterRestart(tracker) {
  const navigation = useNavigation();
  useEffect(() => {
    tracker.restorePayments().then(payments => {
      const interrupted = payments.find(
        ({ method, knownStatus }) =>
          isCardMethod(method) && !isResultStatus(knownStatus),
      );
      if (interrupted) {
        navigation.navigate('Payment', { draft: interrupted.draft });
      }
    }, showErrorToast);
  }, [tracker, navigation]);
}

const getNetMinor = payment => payment?.charge?.transaction?.netMinor ?? null;

function useServerDataRefresh(tracker) {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      tracker.subscribe((payment, previous) => {
        const hasChanged =
          payment.knownStatus !== previous?.knownStatus ||
          getNetMinor(payment) !== getNetMinor(previous);
        // A refusal can mean that the account has changed, such as a paused processor.
        if ((payment.charge || payment.refusal) && hasChanged) {
          invalidateServerData(queryClient);
        }
      }),
    [tracker, queryClient],
  );
}

/** Tells the merchant about a result or a challenge that arrives after its screen has closed. */
function useOffScreenAlerts(tracker) {
  const { t } = useTranslation('charge');
  const navigation = useNavigation();
  const { alerts } = useAdapters();
  const { formatMoney } = useMoney();

  useEffect(
    () =>
      tracker.subscribe(({ draft, knownStatus, isSeen }, previous) => {
        const isNews = previous && knownStatus !== previous.knownStatus;
        const isUrgent =
          isResultStatus(knownStatus) || knownStatus === 'challenge';
        if (isSeen || !isNews || !isUrgent) {
          return;
        }
        const title = t(`statuses.${knownStatus}`);
        const amount = formatMoney(draft.totalMinor, draft.currency);
        const tone = knownStatus === 'paid' ? 'success' : 'error';
        playHaptic(tone);
        showToast(`${title} · ${amount}`, tone);
        const data = { chargeDraftId: draft.id };
        alerts
          .showAlert({ id: draft.id, title, body: amount, data })
          .catch(console.warn);
      }),
    [tracker, alerts, formatMoney, t],
  );

  useEffect(
    () =>
      alerts.subscribeToPresses(({ chargeDraftId }) => {
        const payment = tracker.payments[chargeDraftId];
        if (payment?.viewerCount === 0) {
          navigation.push('Payment', { draft: payment.draft });
        }
      }),
    [tracker, alerts, navigation],
  );
}

/** The feature's BackgroundTask: it connects the payment tracker to the rest of the app. */
export function PaymentWatcher() {
  const tracker = usePaymentTracker();
  useForegroundPolling(tracker);
  useResumeAfterRestart(tracker);
  useServerDataRefresh(tracker);
  useOffScreenAlerts(tracker);
  return null;
}
