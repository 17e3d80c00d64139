import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { METHOD_ICONS } from '../../../constants/payments';
import { useMoney } from '../../../hooks/useMoney';
import { joinDetails } from '../../../utils/bidi';
import { getPaymentStatus, isResultStatus } from '../tracking/paymentStatus';
import { useUnattendedPayments } from '../tracking/usePayments';

function getBannerLook(status) {
  if (status === 'paid') {
    return { tone: 'success', icon: 'check-circle-outline' };
  }
  return isResultStatus(status)
    ? { tone: 'error', icon: 'alert-circle-outline' }
    : { tone: 'warning', icon: 'progress-clock' };
}

/** The way back to payments whose screen was closed before their result. */
export function UnattendedPayments() {
  const { t } = useTranslation('charge');
  const navigation = useNavigation();
  const { formatMoney } = useMoney();
  const payments = useUnattendedPayments();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const describeStatus = payment => t(`statuses.${getPaymentStatus(payment)}`);
  const describeAmount = ({ draft }) =>
    formatMoney(draft.totalMinor, draft.currency);

  function openPayment({ draft }) {
    setIsSheetOpen(false);
    navigation.navigate('Payment', { draft });
  }

  const [first] = payments;
  return (
    <>
      {payments.length === 1 && (
        <Banner
          {...getBannerLook(getPaymentStatus(first))}
          title={joinDetails(describeStatus(first), describeAmount(first))}
          onPress={() => openPayment(first)}
        />
      )}
      {payments.length > 1 && (
        <Banner
          icon="progress-clock"
          title={t('unattended.count', { count: payments.length })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        isOpen={isSheetOpen && payments.length > 0}
        onClose={() => setIsSheetOpen(false)}
        title={t('unattended.title')}
      >
        <RowGroup>
          {payments.map(payment => (
            <ListRow
              key={payment.draft.id}
              icon={METHOD_ICONS[payment.method]}
              title={describeAmount(payment)}
              subtitle={describeStatus(payment)}
              hasChevron
              onPress={() => openPayment(payment)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
