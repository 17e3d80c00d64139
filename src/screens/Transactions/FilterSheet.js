import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../api/account';
import { useSummary } from '../../api/reports';
import { SectionLabel } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { StaleDataBanner } from '../../components/StateViews';
import {
  METHOD_ICONS,
  TRANSACTION_STATE_TONES,
} from '../../constants/payments';
import { NO_FILTERS } from './filters';
import { RangeFields } from './RangePicker';

function Section({ title, children }) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

function ChoiceSection({ title, options, value, onChange }) {
  const { t } = useTranslation('transactions');
  return (
    <Section title={title}>
      <ChipGroup
        options={[{ value: null, title: t('filters.any') }, ...options]}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}

/** Chooses one of `records`, each `{id, name}`. Hidden when there is nothing to choose. */
function RecordSection({ title, records, value, onChange }) {
  if (records.length < 2 && !value) {
    return null;
  }
  return (
    <ChoiceSection
      title={title}
      options={records.map(({ id, name }) => ({ value: id, title: name }))}
      value={value?.id ?? null}
      onChange={id =>
        onChange(records.find(record => record.id === id) ?? null)
      }
    />
  );
}

/** Offers everyone who has taken a payment, so that former members remain available. */
function MemberSection(sectionProps) {
  const summary = useSummary({});
  return (
    <>
      <RecordSection records={summary.data?.members ?? []} {...sectionProps} />
      <StaleDataBanner query={summary} />
    </>
  );
}

/** Each choice applies at once. `range` is the effective range of `filters`. */
export function FilterSheet({ filters, range, onChange, isOpen, onClose }) {
  const { t } = useTranslation('transactions');
  const { member, stores } = useAccount();
  const getFieldProps = name => ({
    title: t(`filters.${name}`),
    value: filters[name],
    onChange: value => onChange({ ...filters, [name]: value }),
  });
  const listOptions = (values, keyPrefix) =>
    Object.keys(values).map(value => ({
      value,
      title: t(`${keyPrefix}.${value}`),
    }));

  return (
    <Sheet
      title={t('filters.title')}
      headerEnd={
        <Button
          variant="text"
          title={t('filters.reset')}
          onPress={() => onChange(NO_FILTERS)}
        />
      }
      footer={<Button title={t('filters.showResults')} onPress={onClose} />}
      isOpen={isOpen}
      onClose={onClose}
    >
      <Section title={t('filters.dates')}>
        <RangeFields
          range={range}
          onChange={nextRange => onChange({ ...filters, range: nextRange })}
        />
      </Section>
      <ChoiceSection
        options={listOptions(TRANSACTION_STATE_TONES, 'transactionStates')}
        {...getFieldProps('state')}
      />
      <ChoiceSection
        options={listOptions(METHOD_ICONS, 'methods')}
        {...getFieldProps('method')}
      />
      {member.role !== 'staff' && (
        <MemberSection {...getFieldProps('member')} />
      )}
      <RecordSection records={stores} {...getFieldProps('store')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4 },
});
