import { ListRow } from '../../components/ListRow';
import { isolateLeftToRight, joinDetails } from '../../utils/bidi';

/** @param {{account: import('../../api/schema').components['schemas']['BankAccount']}} props */
export function BankAccountRow({ account, onPress }) {
  return (
    <ListRow
      icon="bank-outline"
      title={account.bankName}
      subtitle={joinDetails(
        isolateLeftToRight(`•••• ${account.last4}`),
        account.countryName,
      )}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
