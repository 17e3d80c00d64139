import AsyncStorage from '@react-native-async-storage/async-storage';

export async function listStorageKeys(keyPrefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(keyPrefix));
}

/** Returns null for JSON `text` that is missing, corrupt, or has another `version`. */
export function parseVersionedRecord(text, version) {
  try {
    const record = JSON.parse(text);
    return record?.version === version ? record : null;
  } catch {
    return null;
  }
}
