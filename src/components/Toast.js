import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { ApiError } from '../api/ApiError';
import { colors, tones } from '../constants/colors';
import { radii, sizes, spacing } from '../constants/layout';
import { useBottomMargin } from '../hooks/useInsets';
import i18n from '../i18n';
import { AppText } from './AppText';
import { Icon } from './Icon';

const FOOTER_CLEARANCE = sizes.button + 2 * spacing.gap;
const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 5000;

let isValidationToastLatest = false;

function ToastBody({ type, text1, isVisible, hide }) {
  if (!isVisible) {
    return null;
  }
  return (
    <Pressable
      accessible={false}
      onPress={() => hide()}
      style={[styles.toast, type === 'error' && styles.error]}
    >
      <Icon
        name={type === 'error' ? 'alert-circle' : 'check-circle'}
        color={tones[type].text}
      />
      <AppText variant="bodyMedium" style={styles.message}>
        {text1}
      </AppText>
    </Pressable>
  );
}

const renderToast = props => <ToastBody {...props} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const topOffset = useSafeAreaInsets().top + spacing.smallGap;
  const bottomOffset = useBottomMargin() + FOOTER_CLEARANCE;
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={topOffset}
      bottomOffset={bottomOffset}
    />
  );
}

/** @param {'success'|'error'} type */
export function showToast(message, type = 'success') {
  const visibilityTime =
    type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, visibilityTime });
  isValidationToastLatest = false;
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows a form's error above the ScreenFooter whose button was pressed. */
export function showValidationToast(message) {
  Toast.show({
    type: 'error',
    text1: message,
    position: 'bottom',
    visibilityTime: SHORT_DURATION_MS,
  });
  isValidationToastLatest = true;
  AccessibilityInfo.announceForAccessibility(message);
}

/** Leaves any other toast showing. */
export function hideValidationToast() {
  if (isValidationToastLatest) {
    Toast.hide();
    isValidationToastLatest = false;
  }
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
  error: { borderWidth: 1, borderColor: colors.error },
  message: { flexShrink: 1 },
});
