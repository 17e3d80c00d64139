import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '../../../components/Chip';
import { CustomerSheet } from '../../../components/Customers/CustomerSheet';
import { TaxSheet } from '../../../components/Documents/TaxSheet';
import { spacing } from '../../../constants/layout';
import { formatPercentage } from '../../../utils/money';
import { useFormTaxPct, useFormValue } from './chargeForm';
import { NoteSheet } from './NoteSheet';
import { TipSheet } from './TipSheet';

// On a narrower screen, the four chips fit on one line only without their icons.
const MIN_WIDTH_WITH_ICONS = 390;

/** The note, customer, tax and tip of the sale, each with its sheet. */
export function OptionChips({ form }) {
  const { t } = useTranslation('charge');
  const note = useFormValue(form, 'note');
  const customer = useFormValue(form, 'customer');
  const tip = useFormValue(form, 'tip');
  const taxPct = useFormTaxPct(form);
  const [openSheetName, setOpenSheetName] = useState(null);

  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;
  const hasTax = Number(taxPct) > 0;
  const getChipProps = (name, icon, isSelected) => ({
    icon: hasIcons && (isSelected ? 'check' : icon),
    isDense: hasIcons,
    isOnDark: true,
    isSelected,
    style: styles.chip,
    onPress: () => setOpenSheetName(name),
  });
  const getSheetProps = name => ({
    isOpen: openSheetName === name,
    onClose: () => setOpenSheetName(null),
  });

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          title={t('note.title')}
          {...getChipProps('note', 'note-text-outline', note !== '')}
        />
        <Chip
          title={customer?.name ?? t('customer')}
          {...getChipProps('customer', 'account-outline', customer !== null)}
        />
        <Chip
          title={
            hasTax
              ? t('breakdown.tax', { percentage: formatPercentage(taxPct) })
              : t('tax')
          }
          {...getChipProps('tax', 'percent-outline', hasTax)}
        />
        <Chip
          title={t('breakdown.tip')}
          {...getChipProps('tip', 'hand-coin-outline', tip !== null)}
        />
      </ScrollView>
      <NoteSheet form={form} {...getSheetProps('note')} />
      <CustomerSheet
        selectedId={customer?.id}
        onSelect={selected => form.updateValues({ customer: selected })}
        {...getSheetProps('customer')}
      />
      <TaxSheet
        value={taxPct}
        onChange={value => form.updateValues({ taxPct: value })}
        {...getSheetProps('tax')}
      />
      <TipSheet form={form} {...getSheetProps('tip')} />
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    justifyContent: 'center',
    gap: 5,
  },
  chip: { maxWidth: 150 },
});
