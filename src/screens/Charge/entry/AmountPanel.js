import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { CurrencySheet } from '../../../components/CurrencySheet';
import { leftToRightRow, spacing } from '../../../constants/layout';
import { useMoney } from '../../../hooks/useMoney';
import { AmountCaption, AmountFigure } from './AmountDisplay';
import { truncateEntry } from './amountEntry';
import { useFormCurrency } from './chargeForm';

/** The currency and the amount. With `isCompact` they share a line. */
export function AmountPanel({ form, isCompact }) {
  const { t } = useTranslation('charge');
  const { getCurrency } = useMoney();
  const { code, label } = useFormCurrency(form);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changeCurrency(currencyCode) {
    if (currencyCode === code) {
      return;
    }
    const { amountText, tip } = form.getValues();
    form.updateValues({
      currencyCode,
      amountText: truncateEntry(amountText, getCurrency(currencyCode).exponent),
      // A fixed tip is in minor units of the previous currency.
      tip: tip?.percentage ? tip : null,
    });
  }

  return (
    <View>
      <View style={[styles.amount, isCompact && styles.compactAmount]}>
        <Chip
          title={label}
          label={t('changeCurrency', { code })}
          hasMenu
          isOnDark
          isSelected
          onPress={() => setIsPickerOpen(true)}
        />
        <AmountFigure form={form} fullSizeLength={isCompact ? 7 : 10} />
      </View>
      <AmountCaption form={form} />
      <CurrencySheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={code}
        onChange={changeCurrency}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'center', justifyContent: 'center' },
  compactAmount: { flexDirection: leftToRightRow, gap: spacing.gap },
});
