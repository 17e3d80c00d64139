import { useTranslation } from 'react-i18next';

import { Screen } from './Screen';
import { MessageState } from './StateViews';

/** Replaces the app after an unexpected render error. */
export function RecoveryView({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageState
        icon="alert-circle-outline"
        tone="error"
        title={t('recovery.title')}
        message={t('recovery.message')}
        actionLabel={t('recovery.action')}
        onAction={resetErrorBoundary}
      />
    </Screen>
  );
}
