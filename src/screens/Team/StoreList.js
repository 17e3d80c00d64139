import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { useAccount } from '../../api/account';
import { useSaveStore } from '../../api/team';
import { SectionLabel } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { AddRow, SettingRow } from '../../components/SettingRow';
import { Sheet } from '../../components/Sheet';
import { FormField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { nameRule } from '../../utils/validation';

const validationSchema = yup.object({ name: nameRule });

function StoreForm({ store, onSaved }) {
  const { t } = useTranslation('team');
  const isOnline = useIsOnline();
  const saveStore = useSaveStore(store?.id);
  const form = useApiForm({
    initialValues: { name: store?.name ?? '' },
    validationSchema,
    async onSubmit(values) {
      await saveStore.mutateAsync(values);
      showToast(t('stores.saved'));
      onSaved();
    },
  });
  return (
    <>
      <FormField
        form={form}
        name="name"
        label={t('stores.name')}
        placeholder={t('stores.namePlaceholder')}
        hint={isOnline ? undefined : t('offline.required')}
        icon="storefront-outline"
        autoCapitalize="words"
      />
      <Button
        title={t('actions.save')}
        disabled={!isOnline}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

/** The member's stores, each renamed in a sheet. Adding one needs access to all stores. */
export function StoreList() {
  const { t } = useTranslation('team');
  const { member, stores } = useAccount();
  // The store stays set while the sheet closes.
  const [editor, setEditor] = useState({ isOpen: false });
  const closeEditor = () => setEditor({ ...editor, isOpen: false });
  return (
    <>
      <SectionLabel role="heading">{t('stores.title')}</SectionLabel>
      <RowGroup>
        {stores.map(store => (
          <SettingRow
            key={store.id}
            icon="storefront-outline"
            title={store.name}
            onPress={() => setEditor({ isOpen: true, store })}
          />
        ))}
        {member.allStores && (
          <AddRow
            title={t('stores.add')}
            onPress={() => setEditor({ isOpen: true })}
          />
        )}
      </RowGroup>
      <Sheet
        isOpen={editor.isOpen}
        onClose={closeEditor}
        title={t(editor.store ? 'stores.rename' : 'stores.add')}
      >
        <StoreForm store={editor.store} onSaved={closeEditor} />
      </Sheet>
    </>
  );
}
