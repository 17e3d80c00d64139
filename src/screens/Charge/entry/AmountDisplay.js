import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, Text } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors } from '../../../constants/colors';
import { textVariants } from '../../../constants/fonts';
import { useMoney } from '../../../hooks/useMoney';
import { formatEntry } from './amountEntry';
import { useFormCurrency, useFormTotals, useFormValue } from './chargeForm';

/** The typed amount. Past `fullSizeLength` characters it shrinks to keep its width. */
export function AmountFigure({ form, fullSizeLength }) {
  const { exponent } = useFormCurrency(form);
  const amountText = useFormValue(form, 'amountText');
  const { typed, placeholder } = formatEntry(amountText, exponent);
  const scale = Math.min(1, fullSizeLength / (typed + placeholder).length);
  const fontSize = Math.round(textVariants.keypadAmount.fontSize * scale);
  return (
    <AppText
      variant="keypadAmount"
      color={colors.white}
      aria-live="polite"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.figure, { fontSize }]}
    >
      {typed}
      <Text style={styles.placeholder}>{placeholder}</Text>
    </AppText>
  );
}

/** The tax and tip on top of the amount, or the limit that the amount has reached. */
export function AmountCaption({ form }) {
  const { t } = useTranslation('charge');
  const { formatAmount, formatMoney } = useMoney();
  const { currency, taxMinor, tipMinor, isOverLimit } = useFormTotals(form);
  const isKeyOverLimit = useFormValue(form, 'isKeyOverLimit');

  const limit = formatMoney(currency.maxAmountMinor, currency.code);
  const limitMessage =
    isOverLimit || isKeyOverLimit ? t('amountLimit', { limit }) : null;
  useEffect(() => {
    if (limitMessage) {
      AccessibilityInfo.announceForAccessibility(limitMessage);
    }
  }, [limitMessage]);

  const describeAddition = (key, amountMinor) =>
    amountMinor > 0 &&
    t(key, { amount: formatAmount(amountMinor, currency.code) });
  const additions = [
    describeAddition('plusTax', taxMinor),
    describeAddition('plusTip', tipMinor),
  ]
    .filter(Boolean)
    .join('  ');
  return (
    <AppText
      variant="caption"
      color={limitMessage ? colors.goldOnDark : colors.textOnDark}
      isCentered
      style={styles.caption}
    >
      {limitMessage ?? additions}
    </AppText>
  );
}

const styles = StyleSheet.create({
  figure: { writingDirection: 'ltr' },
  placeholder: { color: colors.textMutedOnDark },
  caption: { minHeight: textVariants.caption.lineHeight },
});
