import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { CurrencyButton } from '../../components/Documents/CurrencyButton';
import {
  CustomerNoteRow,
  DiscountRow,
  FormToggleRow,
  ShippingRow,
  StoreRow,
  TaxRow,
  TipsRow,
  useHasStoreChoice,
} from '../../components/Documents/DocumentRows';
import { ItemsCard } from '../../components/Documents/ItemsCard';
import { NoteRow } from '../../components/Documents/NoteRow';
import { FormField } from '../../components/TextField';
import { spacing } from '../../constants/layout';
import { ExpiryRow } from './ExpiryRow';

/** The inputs of a Formik `form` with LinkValues. A saved link's notes are on its detail screen. */
export function LinkFields({ form, isNew }) {
  const { t } = useTranslation('links');
  const { singleUse } = form.values;
  const hasStoreChoice = useHasStoreChoice(form);
  return (
    <>
      <View style={styles.titleRow}>
        <FormField
          form={form}
          name="title"
          label={t('editor.title')}
          isLabelHidden
          placeholder={t('editor.titlePlaceholder')}
          style={styles.title}
        />
        <CurrencyButton form={form} />
      </View>
      <ItemsCard form={form} />
      <RowGroup>
        <DiscountRow form={form} />
        <TaxRow form={form} />
        <TipsRow form={form} />
        <ShippingRow form={form} />
        <FormToggleRow
          form={form}
          name="singleUse"
          icon="numeric-1-circle-outline"
          title={t('singleUse')}
          hint={singleUse ? undefined : t('editor.multiUseHint')}
        />
        <ExpiryRow form={form} />
        <CustomerNoteRow form={form} />
        {isNew && (
          <NoteRow
            form={form}
            name="internalNote"
            icon="lock-outline"
            title={t('editor.internalNote')}
            hint={t('editor.internalNoteHint')}
          />
        )}
        {hasStoreChoice && <StoreRow form={form} />}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.smallGap,
  },
  title: { flex: 1 },
});
