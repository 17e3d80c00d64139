import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../api/account';
import { AppText, Caption } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { CurrencyButton } from '../../../components/Documents/CurrencyButton';
import {
  CustomerNoteRow,
  DiscountRow,
  FormToggleRow,
  ShippingRow,
  StoreRow,
  TaxRow,
  TipsRow,
  useHasStoreChoice,
} from '../../../components/Documents/DocumentRows';
import { ItemsCard } from '../../../components/Documents/ItemsCard';
import { SettingRow } from '../../../components/SettingRow';
import { OptionSheet } from '../../../components/Sheet';
import { spacing } from '../../../constants/layout';
import { describeReminderOffset } from '../../../utils/invoiceText';
import { CustomerField } from './CustomerField';
import { DueDateRow, IssueDateRow } from './DateRows';
import { RecurrenceRow } from './RecurrenceRow';

function RemindersRow({ form }) {
  const { t } = useTranslation('invoices');
  const { reminderOffsets } = useAccount().merchant;
  // No-break spaces make the hint wrap between reminders, not inside one.
  const timing = reminderOffsets
    .map(offset => describeReminderOffset(offset).replaceAll(' ', '\u00A0'))
    .join('\u00A0· ');
  return (
    <FormToggleRow
      form={form}
      name="remindersOn"
      icon="bell-outline"
      title={t('reminders.toggle')}
      hint={form.values.remindersOn && (timing || t('reminders.noTiming'))}
    />
  );
}

function LanguageRow({ form }) {
  const { t } = useTranslation('invoices');
  const [isOpen, setIsOpen] = useState(false);
  const { language } = form.values;
  return (
    <>
      <SettingRow
        icon="translate"
        title={t('language.title')}
        value={t(`language.${language}`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('language.title')}
        options={['en', 'ar'].map(value => ({
          value,
          title: t(`language.${value}`),
        }))}
        value={language}
        onChange={value => form.setFieldValue('language', value)}
      />
    </>
  );
}

/** The inputs of a Formik `form` with InvoiceValues. `children` follow the pricing rows. */
export function InvoiceFields({ form, children }) {
  const { t } = useTranslation('invoices');
  const hasStoreChoice = useHasStoreChoice(form);
  return (
    <>
      <View style={styles.heading}>
        <View accessible style={styles.number}>
          <AppText variant="bodyStrong">{t('editor.number')}</AppText>
          <Caption>{t('editor.automatic')}</Caption>
        </View>
        <CurrencyButton form={form} />
      </View>
      <CustomerField form={form} />
      <RowGroup>
        <IssueDateRow form={form} />
        <DueDateRow form={form} />
        <RecurrenceRow form={form} />
      </RowGroup>
      <ItemsCard form={form} />
      <RowGroup>
        <DiscountRow form={form} />
        <TaxRow form={form} />
        <TipsRow form={form} />
        <ShippingRow form={form} />
        <CustomerNoteRow form={form} />
      </RowGroup>
      {children}
      <RowGroup>
        <RemindersRow form={form} />
        <LanguageRow form={form} />
        {hasStoreChoice && <StoreRow form={form} />}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  number: { flex: 1, marginStart: 4 },
});
