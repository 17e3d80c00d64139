import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { FormField, inputKinds } from '../../components/TextField';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import {
  detectCardBrand,
  formatCardNumber,
  formatExpiry,
  getCardFormat,
  isValidCardNumber,
  parseExpiry,
} from '../../utils/cards';
import { extractDigits } from '../../utils/digits';

const NUMBER_PLACEHOLDER = '0000 0000 0000 0000';

// The card is the customer's: the merchant's phone must neither suggest nor remember one.
const CARD_INPUT_PROPS = {
  ...inputKinds.integer,
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
};

/** Ignores valid numbers below the usual length, as one in ten prefixes passes the Luhn check. */
function isNumberComplete(number) {
  const usualLength = detectCardBrand(number) === 'amex' ? 15 : 16;
  return (
    extractDigits(number).length >= usualLength && isValidCardNumber(number)
  );
}

/** With large text the number needs the field's whole width; AcceptedCards still marks the brand. */
function BrandMark({ brand }) {
  const { t } = useTranslation();
  if (useHasLargeText()) {
    return null;
  }
  return brand ? (
    <AppText variant="label" color={colors.goldOnLight}>
      {t(`cardBrands.${brand}`)}
    </AppText>
  ) : (
    <Icon name="credit-card-outline" color={colors.goldOnLight} />
  );
}

/** The inputs of a `useCardForm` form. Focus starts on the first empty one and moves on by itself. */
export function CardFields({ form }) {
  const { t } = useTranslation('cardPresent');
  const expiryRef = useRef(null);
  const cvcRef = useRef(null);
  const { initialValues, values } = form;
  const firstEmptyName = Object.keys(initialValues).find(
    name => !initialValues[name],
  );
  const brand = detectCardBrand(values.number);
  const { cvcLength } = getCardFormat(values.number);

  function changeNumber(text) {
    form.setFieldValue('number', formatCardNumber(text));
    if (isNumberComplete(text) && !values.expiry) {
      expiryRef.current.focus();
    }
  }

  function changeExpiry(text) {
    const expiry = formatExpiry(text);
    form.setFieldValue('expiry', expiry);
    if (parseExpiry(expiry) && !values.cvc) {
      cvcRef.current.focus();
    }
  }

  function buildFieldProps(name) {
    return {
      ...CARD_INPUT_PROPS,
      form,
      name,
      label: t(`card.${name}`),
      autoFocus: name === firstEmptyName,
      readOnly: form.isSubmitting,
    };
  }

  return (
    <>
      <FormField
        {...buildFieldProps('number')}
        placeholder={NUMBER_PLACEHOLDER}
        trailing={<BrandMark brand={brand} />}
        onChangeText={changeNumber}
      />
      <View style={styles.row}>
        <FormField
          {...buildFieldProps('expiry')}
          ref={expiryRef}
          placeholder={t('card.expiryPlaceholder')}
          onChangeText={changeExpiry}
          style={styles.column}
        />
        <FormField
          {...buildFieldProps('cvc')}
          ref={cvcRef}
          hint={t(brand === 'amex' ? 'card.cvcOnFront' : 'card.cvcOnBack')}
          secureTextEntry
          onChangeText={text =>
            form.setFieldValue('cvc', extractDigits(text).slice(0, cvcLength))
          }
          style={styles.column}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  column: { flex: 1 },
});
