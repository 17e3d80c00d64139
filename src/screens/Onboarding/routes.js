import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '../../api/account';
import { ProcessorConnectScreen } from './ProcessorConnectScreen';
import { ProcessorStatusScreen } from './ProcessorStatusScreen';

export const screens = {
  ProcessorConnect: ProcessorConnectScreen,
  ProcessorStatus: ProcessorStatusScreen,
};

/** Continues onboarding. Opening ProcessorConnect moves the status on from `none`. */
export function BackgroundTask() {
  const navigation = useNavigation();
  const { merchant, can } = useAccount();
  const shouldConnect = can('ownership') && merchant.processorStatus === 'none';

  useEffect(() => {
    if (shouldConnect) {
      navigation.navigate('ProcessorConnect', { isOnboarding: true });
    }
  }, [navigation, shouldConnect]);

  return null;
}
