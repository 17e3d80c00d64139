import { useDraftSync } from '../../drafts';
import { LinkDetailScreen } from './LinkDetailScreen';
import { LinkEditorScreen } from './LinkEditorScreen';
import { PagePreviewScreen } from './PagePreviewScreen';
import { usePaymentAlerts } from './usePaymentAlerts';

export const screens = {
  LinkEditor: LinkEditorScreen,
  LinkDetail: LinkDetailScreen,
  PagePreview: PagePreviewScreen,
};

export function BackgroundTask() {
  useDraftSync();
  usePaymentAlerts();
  return null;
}
