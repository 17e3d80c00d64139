import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportCustomers } from '../../../api/customers';
import { ScreenHeader } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { showErrorToast, showToast } from '../../../components/Toast';
import { MAX_IMPORT_BYTES } from '../../../constants/limits';
import { useAdapters } from '../../../hooks/useAdapters';
import { ContactPicker } from './ContactPicker';
import { ImportProgress } from './ImportProgress';
import { ImportReport } from './ImportReport';
import { ImportSources } from './ImportSources';

/** The steps of an import: the source, the contact picker if chosen, progress, then the report. */
export function ImportScreen({ navigation }) {
  const { t } = useTranslation('customers');
  const { documentPicker } = useAdapters();
  const [isPickingContacts, setIsPickingContacts] = useState(false);
  const [progress, setProgress] = useState(0);
  const customerImport = useImportCustomers(setProgress);
  const source = customerImport.variables;

  function startImport(nextSource) {
    setIsPickingContacts(false);
    setProgress(0);
    customerImport.mutate(nextSource);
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
      {customerImport.isPending && (
        <ImportProgress progress={progress} isFile={Boolean(source.file)} />
      )}
      {customerImport.isSuccess && (
        <ImportReport
          report={customerImport.data}
          isFile={Boolean(source.file)}
          onRestart={customerImport.reset}
          onDone={() => navigation.goBack()}
        />
      )}
      {(customerImport.isIdle || customerImport.isError) && (
        <ImportSources
          error={customerImport.error}
          onRetry={() => startImport(source)}
          onPickContacts={() => setIsPickingContacts(true)}
          onPickFile={pickFile}
        />
      )}
    </Screen>
  );
}
