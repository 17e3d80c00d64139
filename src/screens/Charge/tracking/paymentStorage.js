import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPaymentKeyPrefix } from '../../../utils/storageKeys';
import {
  listStorageKeys,
  parseVersionedRecord,
} from '../../../utils/storedRecords';

const FORMAT_VERSION = 1;

/** The charge is left out because it names the card. A request holds only a single-use token. */
const STORED_FIELDS = [
  'draft',
  'method',
  'idempotencyKey',
  'request',
  'attemptAction',
  'chargeId',
  'refusal',
  'isCardUnused',
  'isUrlExposed',
  'knownStatus',
  'isSeen',
];

function serializePayment(payment) {
  const fields = STORED_FIELDS.map(name => [name, payment[name]]);
  return JSON.stringify({
    version: FORMAT_VERSION,
    payment: Object.fromEntries(fields),
  });
}

const parsePayment = text =>
  parseVersionedRecord(text, FORMAT_VERSION)?.payment;

/** Stores each payment of `memberId` under its own key, so that none can overwrite another. */
export function createPaymentStorage(memberId) {
  const keyPrefix = getPaymentKeyPrefix(memberId);
  const getKey = payment => keyPrefix + payment.draft.id;
  // What each key is known to hold. It spares a write on every poll.
  const textByKey = new Map();

  return {
    async loadPayments() {
      const entries = await AsyncStorage.getMany(
        await listStorageKeys(keyPrefix),
      );
      Object.entries(entries).forEach(([key, text]) =>
        textByKey.set(key, text),
      );
      return Object.values(entries).map(parsePayment).filter(Boolean);
    },

    async savePayment(payment) {
      const text = serializePayment(payment);
      if (textByKey.get(getKey(payment)) !== text) {
        textByKey.set(getKey(payment), text);
        await AsyncStorage.setItem(getKey(payment), text);
      }
    },

    async removePayment(payment) {
      if (textByKey.delete(getKey(payment))) {
        await AsyncStorage.removeItem(getKey(payment));
      }
    },
  };
}
