import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';

import { useAccount } from '../api/account';
import { signOut } from '../api/auth';
import { listOpenedTransactionIds } from '../api/transactions';
import { deleteUserDrafts } from '../drafts';
import {
  getChargeStoreKey,
  getLegacyRefundKey,
  getPaymentKeyPrefix,
  getRefundKeyPrefix,
} from '../utils/storageKeys';
import { listStorageKeys } from '../utils/storedRecords';

/**
 * A legacy refund request names no member, and another member's must stay, so only those of
 * `transactionIds` are deleted.
 */
async function deleteMemberRecords(memberId, transactionIds) {
  const paymentKeys = await listStorageKeys(getPaymentKeyPrefix(memberId));
  const refundKeys = await listStorageKeys(getRefundKeyPrefix(memberId));
  await AsyncStorage.removeMany([
    ...paymentKeys,
    ...refundKeys,
    getChargeStoreKey(memberId),
    ...transactionIds.map(getLegacyRefundKey),
  ]);
}

/** Returns a function that signs a deleted account out and deletes its records on this phone. */
export function useEraseLocalData() {
  const { userId, member } = useAccount();
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      signOut(),
      deleteUserDrafts(userId),
      member &&
        deleteMemberRecords(member.id, listOpenedTransactionIds(queryClient)),
    ]);
}
