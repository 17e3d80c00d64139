import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  isRefundRefusal,
  useSendRefund,
  useUnconfirmedRefund,
} from '../../api/refunds';
import { Banner } from '../../components/Banner';
import { MessageState } from '../../components/StateViews';
import { colors } from '../../constants/colors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMoney } from '../../hooks/useMoney';

const MAX_RETRY_COUNT = 3;

/** Leads back to a refund that the server never answered, also after a restart. */
export function UnconfirmedRefundBanner({ transaction }) {
  const { t } = useTranslation('refunds');
  const navigation = useNavigation();
  const { formatMoney } = useMoney();
  const request = useUnconfirmedRefund(transaction.id).data;
  if (!request) {
    return null;
  }
  const amount = formatMoney(request.body.amountMinor, transaction.currency);
  return (
    <Banner
      icon="clock-alert-outline"
      title={t('unconfirmed.title')}
      message={t('unconfirmed.banner', { amount })}
      onPress={() => navigation.navigate('Refund', { id: transaction.id })}
    />
  );
}

/** Resends `request` with its key whenever the phone is online, until the server answers. */
export function UnconfirmedRefund({
  transaction,
  request,
  onAnswer,
  onRefusal,
}) {
  const { t } = useTranslation('refunds');
  const { formatMoney } = useMoney();
  const isOnline = useIsOnline();
  const { mutate, isError } = useSendRefund(transaction.id, {
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT && !isRefundRefusal(error),
  });
  const handlers = useRef(null);
  useEffect(() => {
    handlers.current = { onAnswer, onRefusal };
  });

  const resend = useCallback(() => {
    mutate(request, {
      onSuccess: refund => handlers.current.onAnswer(refund),
      onError(error) {
        if (isRefundRefusal(error)) {
          handlers.current.onRefusal(error);
        }
      },
    });
  }, [mutate, request]);

  useEffect(() => {
    if (isOnline) {
      resend();
    }
  }, [isOnline, resend]);

  const amount = formatMoney(request.body.amountMinor, transaction.currency);
  if (isError || !isOnline) {
    return (
      <MessageState
        icon="clock-alert-outline"
        tone="warning"
        title={t('unconfirmed.title')}
        message={t(`unconfirmed.${isOnline ? 'message' : 'offline'}`, {
          amount,
        })}
        actionLabel={t('actions.retry')}
        onAction={isOnline ? resend : undefined}
      />
    );
  }
  return (
    <MessageState
      icon="arrow-u-left-top"
      title={t('checking.title')}
      message={t('checking.message', { amount })}
    >
      <ActivityIndicator color={colors.ink} />
    </MessageState>
  );
}
