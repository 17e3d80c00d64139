import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors } from '../../constants/colors';
import { radii } from '../../constants/layout';

const STEP_NUMBERS = { business: 1, money: 2, processor: 3 };

/** "Step 1 of 3" with a segment per step, for a dark header. */
export function StepProgress({ step, style }) {
  const { t } = useTranslation('onboarding');
  const numbers = Object.values(STEP_NUMBERS);
  const currentNumber = STEP_NUMBERS[step];
  return (
    <View style={[styles.progress, style]}>
      <AppText variant="label" color={colors.goldOnDark}>
        {t('step', { number: currentNumber, total: numbers.length })}
      </AppText>
      <View aria-hidden style={styles.segments}>
        {numbers.map(number => (
          <View
            key={number}
            style={[styles.segment, number <= currentNumber && styles.reached]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  segments: { flexDirection: 'row', gap: 4 },
  segment: {
    width: 32,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderOnDark,
  },
  reached: { backgroundColor: colors.gold },
});
