import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../api/account';
import { useBankAccount } from '../../../api/merchant';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useDates } from '../../../hooks/useDates';
import { isolateLeftToRight } from '../../../utils/bidi';

/** Only the owner may read the bank account. */
function OwnerPayoutRow(rowProps) {
  const { t } = useTranslation('charge');
  const navigation = useNavigation();
  const bankAccount = useBankAccount().data?.bankAccount;

  if (bankAccount === null) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('result.addBankAccount')}
        hasChevron
        onPress={() => navigation.navigate('BankAccountEditor')}
      />
    );
  }
  if (bankAccount === undefined) {
    return <ListRow {...rowProps} />;
  }
  const number = isolateLeftToRight(`•••• ${bankAccount.last4}`);
  return (
    <ListRow {...rowProps} subtitle={t('result.ownAccount', { number })} />
  );
}

export function PayoutCard({ expectedDate }) {
  const { t } = useTranslation('charge');
  const date = useDates().formatWeekdayDate(expectedDate);
  const Row = useAccount().can('ownership') ? OwnerPayoutRow : ListRow;
  return (
    <RowGroup>
      <Row
        icon="bank-outline"
        title={t('result.payoutOn', { date })}
        subtitle={t('result.payoutAccount')}
      />
    </RowGroup>
  );
}
