import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.More')} />
    </Screen>
  );
}
