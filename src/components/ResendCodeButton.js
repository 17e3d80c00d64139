import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { useCountdown } from '../hooks/useCountdown';
import { AppText } from './AppText';
import { Button } from './Button';
import { showErrorToast, showToast } from './Toast';

const RESEND_DELAY_MS = 30000;

/** Offers a new emailed code, 30 seconds after the previous one. `sendCode` returns a promise. */
export function ResendCodeButton({ sendCode }) {
  const { t } = useTranslation('auth');
  const [sentAt, setSentAt] = useState(Date.now);
  const [isSending, setIsSending] = useState(false);
  const { remainingSeconds, text } = useCountdown(sentAt + RESEND_DELAY_MS);

  async function resendCode() {
    setIsSending(true);
    try {
      await sendCode();
      setSentAt(Date.now());
      showToast(t('resent'));
    } catch (error) {
      showErrorToast(error);
    }
    setIsSending(false);
  }

  if (remainingSeconds > 0) {
    return (
      <AppText color={colors.textSecondary} isCentered style={styles.countdown}>
        {t('resendIn', { time: text })}
      </AppText>
    );
  }
  return (
    <Button
      variant="text"
      title={t('resend')}
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.gap },
});
