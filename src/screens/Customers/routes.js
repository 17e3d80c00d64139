import { CustomerDetailScreen } from './CustomerDetailScreen';
import { CustomerEditorScreen } from './CustomerEditorScreen';
import { ImportScreen } from './Import/ImportScreen';

export const screens = {
  CustomerDetail: CustomerDetailScreen,
  CustomerEditor: CustomerEditorScreen,
  CustomerImport: ImportScreen,
};
