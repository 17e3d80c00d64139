import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { showErrorToast, showToast } from '../../../components/Toast';
import { MAX_IMPORT_BYTES } from '../../../constants/limits';
import { useAdapters } from '../../../hooks/useAdapters';
import { ContactPicker } from './ContactPicker';
import { ImportProgress } from './ImportProgress';
import { ImportReport } from './ImportReport';
import { ImportSources } from './ImportSources';
import { useImportJob } from './useImportJob';

/** The steps of an import: the source, the contact picker if chosen, progress, then the report. */
export function ImportScreen({ navigation }) {
  const { t } = useTranslation('customers');
  const { documentPicker } = useAdapters();
  const [isPickingContacts, setIsPickingContacts] = useState(false);
  const { job, startJob, dismissResult } = useImportJob();
  const isFile = Boolean(job?.source.file);

  useEffect(
    () => navigation.addListener('beforeRemove', dismissResult),
    [navigation, dismissResult],
  );

  async function startImport(source) {
    setIsPickingContacts(false);
    const status = await startJob(source);
    if (!navigation.isFocused()) {
      showToast(
        t(`job.${status}.toast`),
        status === 'failed' ? 'error' : 'success',
      );
    }
  }

  async function pickFile() {
    try {
      const [file] = await documentPicker.pickFiles({ kind: 'csv' });
      if (file?.size > MAX_IMPORT_BYTES) {
        showToast(t('import.tooLarge'), 'error');
      } else if (file) {
        startImport({ file });
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  if (isPickingContacts) {
    return (
      <ContactPicker
        onSubmit={contacts => startImport({ contacts })}
        onPickFile={pickFile}
        onBack={() => setIsPickingContacts(false)}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('import.title')} />
      {job?.status === 'running' && (
        <ImportProgress progress={job.progress} isFile={isFile} />
      )}
      {job?.status === 'finished' && (
        <ImportReport
          report={job.report}
          isFile={isFile}
          onRestart={dismissResult}
          onDone={() => navigation.goBack()}
        />
      )}
      {(!job || job.status === 'failed') && (
        <ImportSources
          error={job?.error}
          onRetry={() => startImport(job.source)}
          onPickContacts={() => setIsPickingContacts(true)}
          onPickFile={pickFile}
        />
      )}
    </Screen>
  );
}
