import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { useMoney } from '../../hooks/useMoney';
import { AppText } from '../AppText';
import { CurrencySheet } from '../CurrencySheet';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { changeCurrency } from './documentForm';

/** A pill as high as a TextField that picks the currency of a Formik `form` with DocumentValues. */
export function CurrencyButton({ form }) {
  const { t } = useTranslation();
  const { getCurrency } = useMoney();
  const [isOpen, setIsOpen] = useState(false);
  const { currency } = form.values;

  function selectCurrency(code) {
    const exponentChange =
      getCurrency(code).exponent - getCurrency(currency).exponent;
    form.setValues(changeCurrency(form.values, code, exponentChange));
  }

  return (
    <>
      <Touchable
        label={`${t('currencyPicker.title')}: ${currency}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="bodyMedium">{getCurrency(currency).label}</AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <CurrencySheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={currency}
        onChange={selectCurrency}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.input,
    paddingStart: spacing.gutter,
    paddingEnd: spacing.gap,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
