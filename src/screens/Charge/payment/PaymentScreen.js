import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { MethodSheet } from '../methods/MethodSheet';
import { getMethodRoute } from '../methods/methodRoutes';
import { getPaymentStatus } from '../tracking/paymentStatus';
import { usePayment, usePaymentTracker } from '../tracking/usePayments';
import { FailedView } from './FailedView';
import { LinkView } from './LinkView';
import { PaidView } from './PaidView';
import { ProgressView } from './ProgressView';
import { QrView } from './QrView';

function selectView(status, method) {
  switch (status) {
    case 'paid':
      return PaidView;
    case 'failed':
    case 'refused':
    case 'void':
    case 'unavailable':
      return FailedView;
    case 'waiting':
    case 'paying':
    case 'expired':
      return method === 'link' ? LinkView : QrView;
    default:
      return ProgressView;
  }
}

function TrackedPayment({ navigation, draft, isNewAttempt }) {
  const { t } = useTranslation('charge');
  const payment = usePayment(draft.id);
  const status = getPaymentStatus(payment);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t(`statuses.${status}`));
  }, [status, t]);

  const switchMethod = method =>
    navigation.replace(...getMethodRoute(method, draft));
  const StatusView = selectView(status, payment.method);
  return (
    <>
      <StatusView
        payment={payment}
        status={status}
        isNewAttempt={isNewAttempt}
        onSwitchMethod={switchMethod}
        onChooseMethod={() => setIsSheetOpen(true)}
        onFinish={() => navigation.popTo('Home', { screen: 'Charge' })}
      />
      <MethodSheet
        draft={draft}
        isOpen={isSheetOpen && status !== 'paid'}
        onClose={() => setIsSheetOpen(false)}
        onSelect={switchMethod}
      />
    </>
  );
}

/** With `method` in its params it starts an attempt; without, it shows the one being tracked. */
export function PaymentScreen({ navigation, route }) {
  const { draft, method, paymentToken } = route.params;
  const tracker = usePaymentTracker();
  const [idempotencyKey] = useState(createUuid);
  const [isTracked, setIsTracked] = useState(false);

  useLayoutEffect(() => {
    if (method) {
      tracker.startAttempt({ draft, method, paymentToken, idempotencyKey });
    }
    setIsTracked(true);
    return tracker.viewPayment(draft.id);
  }, [tracker, draft, method, paymentToken, idempotencyKey]);

  return isTracked ? (
    <TrackedPayment
      navigation={navigation}
      draft={draft}
      isNewAttempt={Boolean(method)}
    />
  ) : null;
}
