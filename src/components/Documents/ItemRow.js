import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { MAX_QUANTITY } from '../../constants/limits';
import { useMoney } from '../../hooks/useMoney';
import { AppText, Caption } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

// A longer line total, or one in large text, moves below the name, so that the row fits 360 points.
const INLINE_TOTAL_CHARACTER_COUNT = 8;

function StepButton({ icon, ...touchableProps }) {
  return (
    <Touchable style={styles.stepButton} {...touchableProps}>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

function QuantityStepper({ item: { name, qty }, onChange }) {
  const { t } = useTranslation('documents');
  return (
    <View style={styles.stepper}>
      <View style={styles.stepperFrame} />
      <StepButton
        icon="minus"
        label={t('item.decrease', { name })}
        disabled={qty <= 1}
        onPress={() => onChange(qty - 1)}
      />
      <AppText
        variant="bodyStrong"
        aria-live="polite"
        isCentered
        style={styles.quantity}
      >
        {qty}
      </AppText>
      <StepButton
        icon="plus"
        label={t('item.increase', { name })}
        disabled={qty >= MAX_QUANTITY}
        onPress={() => onChange(qty + 1)}
      />
    </View>
  );
}

export function ItemRow({ item, currency, onPress, onChangeQuantity }) {
  const { t } = useTranslation('documents');
  const { formatAmount } = useMoney();
  const price = formatAmount(item.unitMinor, currency);
  const total = formatAmount(item.qty * item.unitMinor, currency);
  const { fontScale } = useWindowDimensions();
  const isTotalInline =
    fontScale <= 1 && total.length <= INLINE_TOTAL_CHARACTER_COUNT;
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={t('item.edit')}
        onPress={onPress}
        style={styles.text}
      >
        <AppText variant="bodyStrong" numberOfLines={2}>
          {item.name}
        </AppText>
        <Caption>{t('item.each', { price })}</Caption>
        {!isTotalInline && <AppText variant="bodyStrong">{total}</AppText>}
      </Touchable>
      <QuantityStepper item={item} onChange={onChangeQuantity} />
      {isTotalInline && (
        <View style={styles.total}>
          <AppText variant="bodyStrong">{total}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smallGap,
  },
  text: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  total: { minWidth: 64, alignItems: 'flex-end' },
  quantity: { minWidth: 12 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  // Smaller than the buttons, which keep their full touch targets.
  stepperFrame: {
    position: 'absolute',
    inset: (sizes.touchTarget - sizes.chip) / 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.page,
  },
  stepButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
