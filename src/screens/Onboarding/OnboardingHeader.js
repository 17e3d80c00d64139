import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { signOut } from '../../api/auth';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { HeaderSurface } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';

// The last step is the processor's page.
const STEP_NUMBERS = [1, 2, 3];

export function OnboardingHeader({ stepNumber, title, lead, onBack }) {
  const { t } = useTranslation('onboarding');
  return (
    <HeaderSurface>
      <View style={styles.bar}>
        {onBack && (
          <IconButton
            variant="white"
            icon="chevron-left"
            label={t('actions.back')}
            onPress={onBack}
          />
        )}
        <View style={styles.progress}>
          <AppText variant="label" color={colors.goldOnDark}>
            {t('step', { number: stepNumber, total: STEP_NUMBERS.length })}
          </AppText>
          <View aria-hidden style={styles.segments}>
            {STEP_NUMBERS.map(number => (
              <View
                key={number}
                style={[styles.segment, number <= stepNumber && styles.reached]}
              />
            ))}
          </View>
        </View>
        <Chip isOnDark title={t('actions.signOut')} onPress={signOut} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="tabTitle" color={colors.white}>
          {title}
        </AppText>
        <AppText color={colors.textOnDark}>{lead}</AppText>
      </View>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  progress: { flex: 1, gap: 6 },
  segments: { flexDirection: 'row', gap: 4 },
  segment: {
    width: 32,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderOnDark,
  },
  reached: { backgroundColor: colors.gold },
  text: { gap: 2, paddingBottom: 4 },
});
