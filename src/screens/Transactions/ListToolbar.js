import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { spacing } from '../../constants/layout';
import { useCsvExport } from './useCsvExport';

/** The chosen filters, each removable, and the reports of the list. */
export function ListToolbar({ filters, params, hasRows, onChangeFilters }) {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const { exportCsv, isExporting, isDisabled, hint } = useCsvExport(params);
  const activeFilters = Object.entries({
    state: filters.state && t(`transactionStates.${filters.state}`),
    method: filters.method && t(`methods.${filters.method}`),
    member: filters.member?.name,
    store: filters.store?.name,
  }).filter(([, title]) => title);

  return (
    <View style={styles.toolbar}>
      {activeFilters.map(([name, title]) => (
        <Chip
          key={name}
          isSelected
          icon="close"
          title={title}
          label={t('filters.remove', { filter: title })}
          onPress={() => onChangeFilters({ ...filters, [name]: null })}
          style={styles.filter}
        />
      ))}
      <Chip
        icon="chart-box-outline"
        title={t('summary.title')}
        onPress={() =>
          navigation.navigate('TransactionSummary', { range: filters.range })
        }
      />
      {hasRows && (
        <Chip
          icon="tray-arrow-up"
          title={t(isExporting ? 'export.inProgress' : 'export.action')}
          accessibilityHint={hint}
          disabled={isDisabled}
          onPress={exportCsv}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.smallGap,
  },
  filter: { maxWidth: '100%' },
});
