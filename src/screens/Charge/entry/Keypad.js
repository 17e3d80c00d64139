import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors } from '../../../constants/colors';
import {
  leftToRightRow,
  radii,
  sizes,
  spacing,
} from '../../../constants/layout';
import { playHaptic } from '../../../utils/haptics';
import { applyKey, parseEntry } from './amountEntry';
import { useFormCurrency } from './chargeForm';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

function KeyLabel({ children }) {
  return (
    <AppText variant="key" maxFontSizeMultiplier={1.2}>
      {children}
    </AppText>
  );
}

function DigitKey({ digit, onKey }) {
  return (
    <Touchable onPress={() => onKey(digit)} style={[styles.key, styles.digit]}>
      <KeyLabel>{digit}</KeyLabel>
    </Touchable>
  );
}

export function Keypad({ form, isCompact }) {
  const { t } = useTranslation('charge');
  const { exponent, maxAmountMinor } = useFormCurrency(form);

  function handleKey(key) {
    const previousText = form.getValues().amountText;
    const amountText = applyKey(previousText, key, exponent);
    const isOverLimit =
      amountText.length > previousText.length &&
      parseEntry(amountText, exponent) > maxAmountMinor;
    playHaptic(isOverLimit ? 'error' : 'key');
    form.updateValues(isOverLimit ? { isKeyOverLimit: true } : { amountText });
  }

  return (
    <View style={[styles.keypad, isCompact && styles.compactKeypad]}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(digit => (
            <DigitKey key={digit} digit={digit} onKey={handleKey} />
          ))}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          label={t('keypad.decimalPoint')}
          disabled={exponent === 0}
          onPress={() => handleKey('.')}
          style={styles.key}
        >
          <KeyLabel>.</KeyLabel>
        </Touchable>
        <DigitKey digit="0" onKey={handleKey} />
        <Touchable
          label={t('keypad.delete')}
          accessibilityHint={t('keypad.deleteHint')}
          onPress={() => handleKey('delete')}
          onLongPress={() => handleKey('clear')}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, gap: spacing.smallGap },
  compactKeypad: { gap: 6 },
  row: {
    flexGrow: 1,
    flexBasis: sizes.touchTarget,
    flexDirection: leftToRightRow,
    gap: spacing.smallGap,
  },
  key: {
    flex: 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.page,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digit: { backgroundColor: colors.card, borderColor: colors.cardBorder },
});
