import { useTranslation } from 'react-i18next';

import { useAccount } from '../api/account';
import { OptionSheet } from './Sheet';

/** Chooses one of the member's stores. `value` is a store id, and `onChange` receives one. */
export function StoreSheet(sheetProps) {
  const { t } = useTranslation('team');
  const { stores } = useAccount();
  return (
    <OptionSheet
      title={t('stores.choose')}
      options={stores.map(({ id, name }) => ({
        value: id,
        title: name,
        icon: 'storefront-outline',
      }))}
      {...sheetProps}
    />
  );
}
