import { InvoiceDetailScreen } from './detail/InvoiceDetailScreen';
import { InvoiceEditorScreen } from './editor/InvoiceEditorScreen';

export const screens = {
  InvoiceEditor: InvoiceEditorScreen,
  InvoiceDetail: InvoiceDetailScreen,
};
