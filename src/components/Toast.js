import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { ApiError } from '../api/ApiError';
import { colors, tones } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import i18n from '../i18n';
import { AppText } from './AppText';
import { Icon } from './Icon';

function ToastBody({ type, text1, isVisible }) {
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.toast}>
      <Icon
        name={type === 'error' ? 'alert-circle' : 'check-circle'}
        color={tones[type].text}
      />
      <AppText variant="bodyMedium" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
}

const renderToast = props => <ToastBody {...props} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const topOffset = useSafeAreaInsets().top + spacing.smallGap;
  return <Toast config={TOAST_CONFIG} topOffset={topOffset} />;
}

/** @param {'success'|'error'} type */
export function showToast(message, type = 'success') {
  const visibilityTime = type === 'error' ? 5000 : 2500;
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Returns the text for the user: only an ApiError's message is written for them. */
export function getErrorMessage(error) {
  return error instanceof ApiError
    ? error.message
    : i18n.t('errors.unexpected');
}

export function showErrorToast(error) {
  if (!(error instanceof ApiError)) {
    console.error(error);
  }
  showToast(getErrorMessage(error), 'error');
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smallGap,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
});
