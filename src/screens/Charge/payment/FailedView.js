import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../../api/account';
import { AppText, Caption } from '../../../components/AppText';
import { Banner, SetupBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { colors } from '../../../constants/colors';
import { METHOD_ICONS } from '../../../constants/payments';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { describeCard, describeFailure } from '../../../utils/paymentText';
import { ResultLayout } from './ResultLayout';

function useExplanation({ charge, refusal }, status) {
  const { t } = useTranslation('charge');
  if (status === 'failed') {
    const { transaction } = charge;
    return {
      ...describeFailure(transaction.failureCode),
      code: transaction.failureCode,
      card: describeCard(transaction),
    };
  }
  return {
    title: t(`result.${status}.title`),
    advice:
      status === 'refused' ? refusal.message : t(`result.${status}.advice`),
  };
}

function RetryButtons({ method, isDeclined, onSwitchMethod, onChooseMethod }) {
  const { t } = useTranslation('charge');
  const isOnline = useIsOnline();
  return (
    <>
      <OfflineNotice isCompact message={t('offlineReason')} />
      <Button
        icon={METHOD_ICONS[method]}
        title={t(isDeclined ? 'result.otherCard' : 'actions.retry')}
        disabled={!isOnline}
        onPress={() => onSwitchMethod(method)}
      />
      <Button
        variant="secondary"
        title={t('otherMethod')}
        onPress={onChooseMethod}
      />
    </>
  );
}

/** A payment that ended without money, or whose outcome this member can no longer see. */
export function FailedView({ payment, status, onFinish, ...retryProps }) {
  const { t } = useTranslation('charge');
  const navigation = useNavigation();
  const { canTakePayments } = useAccount();
  const { draft, method } = payment;
  const { title, advice, code, card } = useExplanation(payment, status);
  const isUnknown = status === 'unavailable';
  const canRetry =
    canTakePayments && (status === 'failed' || status === 'refused');

  return (
    <ResultLayout
      tone={isUnknown ? 'dark' : 'error'}
      symbol={
        <Icon
          name={isUnknown ? 'help' : 'close'}
          size={32}
          color={isUnknown ? colors.ink : colors.error}
        />
      }
      title={t(`statuses.${status}`)}
      amountMinor={draft.totalMinor}
      currency={draft.currency}
      caption={card}
      footer={
        <>
          {canRetry && (
            <RetryButtons
              method={method}
              isDeclined={status === 'failed'}
              {...retryProps}
            />
          )}
          {isUnknown && (
            <Button
              icon="swap-vertical"
              title={t('result.openTransactions')}
              onPress={() =>
                navigation.popTo('Home', { screen: 'Transactions' })
              }
            />
          )}
          <Button
            variant={canRetry || isUnknown ? 'text' : 'primary'}
            title={t('result.backToKeypad')}
            onPress={onFinish}
          />
        </>
      }
    >
      <Card style={styles.explanation}>
        <AppText variant="title" isCentered>
          {title}
        </AppText>
        <AppText isCentered>{advice}</AppText>
        {code ? <Caption isCentered>{code}</Caption> : null}
      </Card>
      <SetupBanner />
      {payment.isCardUnused && (
        <Banner
          tone="info"
          icon="information-outline"
          message={t('result.otherAttemptFailed')}
        />
      )}
    </ResultLayout>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: 6 },
});
