import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { Caption } from './AppText';
import { Banner } from './Banner';

/** Says why actions are disabled while offline. `isCompact` makes it one line, for above a button. */
export function OfflineNotice({ message, isCompact = false }) {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  const text = message ?? t('offline.required');
  return isCompact ? (
    <Caption isCentered>{text}</Caption>
  ) : (
    <Banner icon="cloud-off-outline" message={text} />
  );
}
