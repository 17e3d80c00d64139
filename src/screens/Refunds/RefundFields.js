import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption, SectionLabel } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { OptionRow } from '../../components/SettingRow';
import { ChipGroup } from '../../components/Chip';
import { FormField, inputKinds } from '../../components/TextField';
import { colors } from '../../constants/colors';
import { useMoney } from '../../hooks/useMoney';

const REASONS = [
  'requested_by_customer',
  'returned',
  'wrong_amount',
  'duplicate',
  'other',
];

/** The amount and reason of `useRefundForm`. */
export function RefundFields({ form, transaction }) {
  const { t } = useTranslation('refunds');
  const { formatMoney, formatAmountInput, getCurrency } = useMoney();
  const { amountMinor, refundableMinor, currency } = transaction;
  const { isPartial, reason } = form.values;
  const limit = formatMoney(refundableMinor, currency);

  return (
    <>
      <RowGroup>
        <OptionRow
          title={t(refundableMinor < amountMinor ? 'remaining' : 'full')}
          hint={limit}
          isSelected={!isPartial}
          onPress={() => form.setFieldValue('isPartial', false)}
        />
        <OptionRow
          title={t('partial')}
          isSelected={isPartial}
          onPress={() => form.setFieldValue('isPartial', true)}
        />
      </RowGroup>
      {isPartial && (
        <FormField
          form={form}
          name="amount"
          label={t('amount')}
          hint={t('amountLimit', { limit })}
          placeholder={formatAmountInput(0, currency)}
          trailing={<Caption>{getCurrency(currency).label}</Caption>}
          autoFocus
          {...inputKinds.decimal}
        />
      )}
      {/* The error is above the chips, whose last row can be off screen. */}
      <View style={styles.reasonHeading}>
        <SectionLabel>{t('reason')}</SectionLabel>
        {form.submitCount > 0 && form.errors.reason ? (
          <Caption role="alert" color={colors.error}>
            {form.errors.reason}
          </Caption>
        ) : null}
      </View>
      <ChipGroup
        options={REASONS.map(value => ({
          value,
          title: t(`reasons.${value}`),
        }))}
        value={reason}
        onChange={value => form.setFieldValue('reason', value)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reasonHeading: {
    marginBottom: -6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
