import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../api/account';
import { Chip, ChipGroup } from '../../components/Chip';
import { OptionSheet } from '../../components/Sheet';
import { spacing } from '../../constants/layout';

export const NO_FILTERS = { type: null, state: null };

const STATES_BY_TYPE = {
  link: ['active', 'paid', 'expired', 'void'],
  invoice: ['draft', 'sent', 'viewed', 'overdue', 'paid', 'void'],
  all: [
    'active',
    'draft',
    'sent',
    'viewed',
    'overdue',
    'paid',
    'expired',
    'void',
  ],
};

/** The type chips and the state menu. `filters` is `{type, state}`, each null for "any". */
export function ListFilters({ filters, onChange }) {
  const { t } = useTranslation('links');
  const hasInvoices = useAccount().can('invoices');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listStates = type =>
    STATES_BY_TYPE[hasInvoices ? (type ?? 'all') : 'link'];
  const getStateTitle = state =>
    state ? t(`payableStates.${state}`) : t('filters.anyState');

  function selectType(type) {
    const isStateKept = listStates(type).includes(filters.state);
    onChange({ type, state: isStateKept ? filters.state : null });
  }

  return (
    <View style={styles.row}>
      {hasInvoices && (
        <ChipGroup
          options={[null, 'link', 'invoice'].map(type => ({
            value: type,
            title: t(`filters.${type ?? 'all'}`),
          }))}
          value={filters.type}
          onChange={selectType}
        />
      )}
      <Chip
        hasMenu
        title={getStateTitle(filters.state)}
        isSelected={filters.state !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('filters.state')}
        options={[null, ...listStates(filters.type)].map(state => ({
          value: state,
          title: getStateTitle(state),
        }))}
        value={filters.state}
        onChange={state => onChange({ ...filters, state })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.smallGap,
  },
});
