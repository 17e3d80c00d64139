import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useImportJob } from './useImportJob';

const APPEARANCES = {
  running: { tone: 'info', icon: 'tray-arrow-down' },
  finished: { tone: 'success', icon: 'check-circle-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

/** Leads back to an import that is running, or whose result has not been seen. */
export function ImportBanner({ onPress }) {
  const { t } = useTranslation('customers');
  const { job } = useImportJob();
  return job ? (
    <Banner
      {...APPEARANCES[job.status]}
      title={t(`job.${job.status}.title`)}
      message={t(`job.${job.status}.message`)}
      onPress={onPress}
    />
  ) : null;
}
