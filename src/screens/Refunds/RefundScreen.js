import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import {
  isRefundRefusal,
  useSendRefund,
  useUnconfirmedRefund,
} from '../../api/refunds';
import { useTransaction } from '../../api/transactions';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/Header';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import {
  MessageState,
  QueryFallback,
  getVisibleData,
} from '../../components/StateViews';
import { showErrorToast, showToast } from '../../components/Toast';
import { colors } from '../../constants/colors';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoney } from '../../hooks/useMoney';
import { joinDetails } from '../../utils/bidi';
import { playHaptic } from '../../utils/haptics';
import { describeCard } from '../../utils/paymentText';
import { RefundFields } from './RefundFields';
import { UnconfirmedRefund } from './UnconfirmedRefund';
import { useRefundForm } from './useRefundForm';

function RefundFlow({ transaction, storedRequest }) {
  const { t } = useTranslation('refunds');
  const navigation = useNavigation();
  const { formatMoney } = useMoney();
  const isOnline = useIsOnline();
  const sendRefund = useSendRefund(transaction.id);
  const [unconfirmedRequest, setUnconfirmedRequest] = useState(storedRequest);
  const { form, amountMinor } = useRefundForm(transaction, submitRequest);
  const allowLeaving = useDiscardGuard(
    form.values.amount !== '' && !unconfirmedRequest && !sendRefund.isPending,
  );

  function showAnswer(refund) {
    const amount = formatMoney(refund.amountMinor, refund.currency);
    const outcome = refund.state === 'failed' ? 'error' : 'success';
    playHaptic(outcome);
    showToast(t(`results.${refund.state}`, { amount }), outcome);
    if (refund.state === 'failed') {
      setUnconfirmedRequest(null);
    } else if (navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  }

  function showRefusal(error) {
    setUnconfirmedRequest(null);
    showErrorToast(error);
  }

  async function submitRequest(request) {
    try {
      showAnswer(await sendRefund.mutateAsync(request));
    } catch (error) {
      if (error instanceof ApiError && !isRefundRefusal(error)) {
        setUnconfirmedRequest(request);
      } else {
        throw error;
      }
    }
  }

  if (unconfirmedRequest) {
    return (
      <ScreenBody>
        <UnconfirmedRefund
          transaction={transaction}
          request={unconfirmedRequest}
          onAnswer={showAnswer}
          onRefusal={showRefusal}
        />
      </ScreenBody>
    );
  }
  if (transaction.refundableMinor === 0) {
    return (
      <MessageState
        icon="check"
        title={t('nothingLeft.title')}
        message={t('nothingLeft.message')}
      />
    );
  }
  const isAmountValid =
    amountMinor > 0 && amountMinor <= transaction.refundableMinor;
  return (
    <>
      <ScreenBody>
        <OfflineNotice />
        <RefundFields form={form} transaction={transaction} />
        <Banner
          tone="neutral"
          icon="information-outline"
          message={t('feesNotReturned')}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          title={
            isAmountValid
              ? t('submit', {
                  amount: formatMoney(amountMinor, transaction.currency),
                })
              : t('action')
          }
          disabled={!isOnline}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ScreenFooter>
    </>
  );
}

export function RefundScreen({ route }) {
  const { t } = useTranslation('refunds');
  const { formatMoney } = useMoney();
  const query = useTransaction(route.params.id);
  const storedRequest = useUnconfirmedRefund(route.params.id);
  const transaction = getVisibleData(query);

  return (
    <Screen>
      <ScreenHeader title={t('title')}>
        {transaction && (
          <AppText color={colors.textOnDark} isCentered numberOfLines={2}>
            {joinDetails(
              formatMoney(transaction.amountMinor, transaction.currency),
              describeCard(transaction),
              transaction.payerName,
            )}
          </AppText>
        )}
      </ScreenHeader>
      {transaction && storedRequest.isSuccess ? (
        <RefundFlow
          transaction={transaction}
          storedRequest={storedRequest.data}
        />
      ) : (
        <ScreenBody>
          <QueryFallback query={transaction ? storedRequest : query} />
        </ScreenBody>
      )}
    </Screen>
  );
}
