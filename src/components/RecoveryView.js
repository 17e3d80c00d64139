import { useTranslation } from 'react-i18next';

import { Screen } from './Screen';
import { ErrorState } from './StateViews';

/** Replaces the app after an unexpected render error. */
export function RecoveryView({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('recovery.title')}
        message={t('recovery.message')}
        actionLabel={t('recovery.action')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
