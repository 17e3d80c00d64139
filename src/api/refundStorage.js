import AsyncStorage from '@react-native-async-storage/async-storage';

import { getLegacyRefundKey, getRefundKeyPrefix } from '../utils/storageKeys';
import { parseVersionedRecord } from '../utils/storedRecords';

const FORMAT_VERSION = 1;

/**
 * Stores the unanswered refund request of `memberId` for `transactionId`. A legacy record is a bare
 * request that names no member; it belongs to the first member who saves it.
 */
export function createRefundStorage(memberId, transactionId) {
  const key = getRefundKeyPrefix(memberId) + transactionId;
  const legacyKey = getLegacyRefundKey(transactionId);

  return {
    /** @returns {Promise<?import('./refunds').RefundRequest>} */
    async loadRequest() {
      const entries = await AsyncStorage.getMany([key, legacyKey]);
      const record = parseVersionedRecord(entries[key], FORMAT_VERSION);
      return record?.request ?? JSON.parse(entries[legacyKey]);
    },

    async saveRequest(request) {
      const text = JSON.stringify({ version: FORMAT_VERSION, request });
      await AsyncStorage.setItem(key, text);
      await AsyncStorage.removeItem(legacyKey);
    },

    removeRequest: () => AsyncStorage.removeItem(key),
  };
}
