import { useTranslation } from 'react-i18next';

import { useExportTransactions } from '../../api/reports';
import { showErrorToast } from '../../components/Toast';
import { useIsOnline } from '../../hooks/useIsOnline';

/** The state of a control that shares the CSV file of the filter `params`. */
export function useCsvExport(params) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useExportTransactions();
  return {
    exportCsv: () => mutate(params, { onError: showErrorToast }),
    isExporting: isPending,
    isDisabled: isPending || !isOnline,
    hint: isOnline ? undefined : t('offline.required'),
  };
}
