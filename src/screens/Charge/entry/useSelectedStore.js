import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { useAccount } from '../../../api/account';
import { getChargeStoreKey } from '../../../utils/storageKeys';

/** Returns `[store, selectStore]`. The choice is remembered while the member works in that store. */
export function useSelectedStore() {
  const { member, stores } = useAccount();
  const storageKey = getChargeStoreKey(member.id);
  const [storeId, setStoreId] = useState(null);

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then(setStoreId, console.warn);
  }, [storageKey]);

  function selectStore(id) {
    setStoreId(id);
    AsyncStorage.setItem(storageKey, id).catch(console.warn);
  }

  return [stores.find(({ id }) => id === storeId) ?? stores[0], selectStore];
}
