import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { useBankAccount } from '../../api/merchant';
import { SectionLabel } from '../../components/AppText';
import { SetupBanner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { ScreenHeader } from '../../components/Header';
import { OnlineButton } from '../../components/OnlineButton';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { SettingRow } from '../../components/SettingRow';
import { SkeletonRows } from '../../components/Skeleton';
import { MessageState, QueryContent } from '../../components/StateViews';
import { BankAccountRow } from './BankAccountRow';

function BankAccountDetails({ account }) {
  const { t } = useTranslation('payouts');
  const { settlementCurrency } = useAccount().merchant;
  if (!account) {
    return (
      <MessageState
        icon="bank-outline"
        title={t('bank.emptyTitle')}
        message={t('bank.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionLabel role="heading">{t('bank.current')}</SectionLabel>
      <RowGroup>
        <BankAccountRow account={account} />
      </RowGroup>
      <RowGroup>
        <SettingRow
          icon="calendar-clock-outline"
          title={t('bank.scheduleTitle')}
          hint={t('bank.scheduleHint', { currency: settlementCurrency })}
        />
        <SettingRow
          icon="shield-lock-outline"
          title={t('bank.securityTitle')}
          hint={t('bank.securityHint')}
        />
      </RowGroup>
    </>
  );
}

export function BankAccountScreen({ navigation }) {
  const { t } = useTranslation('payouts');
  const { merchant } = useAccount();
  const query = useBankAccount();
  return (
    <Screen>
      <ScreenHeader title={t('bank.title')} />
      <ScreenBody onRefresh={query.refetch}>
        <SetupBanner />
        <QueryContent query={query} skeleton={<SkeletonRows rowCount={1} />}>
          {({ bankAccount }) => <BankAccountDetails account={bankAccount} />}
        </QueryContent>
      </ScreenBody>
      {query.data && (
        <ScreenFooter>
          <OnlineButton
            title={t(query.data.bankAccount ? 'bank.change' : 'bank.add')}
            disabled={merchant.processorStatus === 'none'}
            onPress={() => navigation.navigate('BankAccountEditor')}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
