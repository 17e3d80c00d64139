import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { signOut } from '../../api/auth';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { HeaderSurface } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { StepProgress } from './StepProgress';

/** The title and lead are hidden while the keyboard is open, to leave room for the form. */
export function OnboardingHeader({ step, onBack }) {
  const { t } = useTranslation('onboarding');
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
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
        <StepProgress step={step} style={styles.progress} />
        <Chip isOnDark title={t('actions.signOut')} onPress={signOut} />
      </View>
      {!isKeyboardVisible && (
        <View style={styles.text}>
          <AppText role="heading" variant="tabTitle" color={colors.white}>
            {t(`${step}.title`)}
          </AppText>
          <AppText color={colors.textOnDark}>{t(`${step}.lead`)}</AppText>
        </View>
      )}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  progress: { flex: 1 },
  text: { gap: 2, paddingBottom: 4 },
});
