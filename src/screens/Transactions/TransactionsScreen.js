import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function TransactionsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.Transactions')} />
    </Screen>
  );
}
