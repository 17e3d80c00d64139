import { useTranslation } from 'react-i18next';

import { useAccount } from '../../api/account';
import { useProcessorStatus } from '../../api/merchant';
import { ScreenHeader } from '../../components/Header';
import { OnlineButton } from '../../components/OnlineButton';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { StaleDataBanner } from '../../components/StateViews';
import { ProcessorState } from './ProcessorState';

export function ProcessorStatusScreen({ navigation }) {
  const { t } = useTranslation('onboarding');
  const status = useAccount().merchant.processorStatus;
  const statusQuery = useProcessorStatus();
  return (
    <Screen>
      <ScreenHeader title={t('processor.title')} />
      <ScreenBody onRefresh={statusQuery.refetch}>
        <StaleDataBanner query={statusQuery} />
        <ProcessorState status={status} />
      </ScreenBody>
      <ScreenFooter>
        <OnlineButton
          variant={status === 'enabled' ? 'secondary' : 'primary'}
          title={t(`processor.${status}.action`)}
          onPress={() => navigation.navigate('ProcessorConnect')}
        />
      </ScreenFooter>
    </Screen>
  );
}
