import { errorCodes, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';

/** iOS takes type identifiers and Android MIME types. */
function listFileTypes(kind) {
  const isIos = Platform.OS === 'ios';
  if (kind === 'csv') {
    // Android apps label CSV files inconsistently, also as plain text or as Excel.
    return isIos
      ? [types.csv, types.plainText]
      : [...types.csv, 'application/csv', types.plainText, types.xls];
  }
  return isIos
    ? [types.pdf, 'public.jpeg', 'public.png', 'org.webmproject.webp']
    : [types.pdf, 'image/jpeg', 'image/png', 'image/webp'];
}

/** A provider may omit any of the metadata, and an upload without a type fails on Android. */
function convertDocument({ uri, name, type, size }) {
  return {
    uri,
    name: name ?? 'file',
    type: type ?? 'application/octet-stream',
    size: size ?? 0,
  };
}

export const documentPicker = {
  async pickFiles({ kind, allowMultiple = false }) {
    try {
      const documents = await pick({
        type: listFileTypes(kind),
        allowMultiSelection: allowMultiple,
      });
      return documents.map(convertDocument);
    } catch (error) {
      // IN_PROGRESS is a second tap while the picker opens.
      const { OPERATION_CANCELED, IN_PROGRESS } = errorCodes;
      if ([OPERATION_CANCELED, IN_PROGRESS].includes(error.code)) {
        return [];
      }
      throw error;
    }
  },
};
