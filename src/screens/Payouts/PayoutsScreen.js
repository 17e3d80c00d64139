import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { useBankAccount } from '../../api/merchant';
import { usePayoutSummary, usePayouts } from '../../api/payouts';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { ScreenHeader } from '../../components/Header';
import { HeroAmount } from '../../components/HeroAmount';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { MessageState, getVisibleData } from '../../components/StateViews';
import { StatusPill } from '../../components/StatusPill';
import { colors } from '../../constants/colors';
import { useDates } from '../../hooks/useDates';
import { useMoney } from '../../hooks/useMoney';
import { BankAccountRow } from './BankAccountRow';
import {
  PAYOUT_STATE_TONES,
  describeArrival,
  describeFailure,
} from './payoutText';

function HeaderNote(props) {
  return <AppText color={colors.textOnDark} isCentered {...props} />;
}

function NextPayout({ query }) {
  const { t } = useTranslation('payouts');
  const dates = useDates();
  const { formatMoney } = useMoney();
  const summary = getVisibleData(query);
  if (query.error?.status === 403) {
    return null;
  }
  if (!summary) {
    return query.isFetching ? (
      <SkeletonBlock width={180} height={40} isOnDark />
    ) : (
      <HeaderNote>{t('next.unavailable')}</HeaderNote>
    );
  }
  const { nextPayout, upcomingMinor, currency } = summary;
  if (!nextPayout) {
    return <HeaderNote>{t('next.none')}</HeaderNote>;
  }
  return (
    <>
      <HeaderNote variant="caption">{t('next.title')}</HeaderNote>
      <HeroAmount
        amountMinor={nextPayout.amountMinor}
        currency={nextPayout.currency}
      />
      <AppText variant="bodyMedium" color={colors.goldOnDark} isCentered>
        {describeArrival(nextPayout, dates)}
      </AppText>
      {upcomingMinor !== nextPayout.amountMinor && (
        <HeaderNote variant="caption">
          {t('next.total', { amount: formatMoney(upcomingMinor, currency) })}
        </HeaderNote>
      )}
    </>
  );
}

function BankAccountSummary({ onOpen, onAdd }) {
  const { t } = useTranslation('payouts');
  const status = useBankAccount().data;
  if (!status) {
    return null;
  }
  return status.bankAccount ? (
    <RowGroup>
      <BankAccountRow account={status.bankAccount} onPress={onOpen} />
    </RowGroup>
  ) : (
    <Banner
      icon="bank-outline"
      title={t('bank.add')}
      message={t('bank.emptyMessage')}
      onPress={onAdd}
    />
  );
}

function PayoutRow({ payout, onPress }) {
  const { t } = useTranslation('payouts');
  const dates = useDates();
  const { formatMoney } = useMoney();
  const { state, amountMinor } = payout;
  const direction = amountMinor < 0 ? 'debit' : 'credit';
  return (
    <ListRow
      icon={amountMinor < 0 ? 'bank-transfer-out' : 'bank-transfer-in'}
      title={dates.formatWeekdayDate(payout.expectedAt)}
      subtitle={
        state === 'failed' ? describeFailure(payout) : t(`row.${direction}`)
      }
      subtitleLineCount={2}
      value={formatMoney(amountMinor, payout.currency)}
      trailing={
        <StatusPill
          title={t(`states.${state}`)}
          tone={PAYOUT_STATE_TONES[state]}
        />
      }
      onPress={onPress}
    />
  );
}

export function PayoutsScreen({ navigation }) {
  const { t } = useTranslation('payouts');
  const isOwner = useAccount().can('ownership');
  const dates = useDates();
  const payoutsQuery = usePayouts();
  const summaryQuery = usePayoutSummary();
  const openBankAccount = () => navigation.navigate('BankAccount');

  return (
    <Screen>
      <ScreenHeader title={t('title')}>
        <NextPayout query={summaryQuery} />
      </ScreenHeader>
      <PagedList
        query={payoutsQuery}
        onRefresh={() =>
          Promise.all([payoutsQuery.refetch(), summaryQuery.refetch()])
        }
        header={
          <>
            {getVisibleData(summaryQuery)?.failedCount > 0 && (
              <Banner
                tone="error"
                title={t('failed.title')}
                message={t(isOwner ? 'failed.owner' : 'failed.member')}
                onPress={isOwner ? openBankAccount : undefined}
              />
            )}
            {isOwner && (
              <BankAccountSummary
                onOpen={openBankAccount}
                onAdd={() => navigation.navigate('BankAccountEditor')}
              />
            )}
          </>
        }
        getSectionTitle={payout => dates.format(payout.expectedAt, 'MMMM YYYY')}
        renderRow={payout => (
          <PayoutRow
            payout={payout}
            onPress={() =>
              navigation.navigate('PayoutDetail', { id: payout.id })
            }
          />
        )}
        empty={
          <MessageState
            icon="bank-transfer-in"
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('empty.action')}
            onAction={() => navigation.popTo('Home', { screen: 'Charge' })}
          />
        }
      />
    </Screen>
  );
}
