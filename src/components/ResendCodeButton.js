import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '../hooks/useCountdown';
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

  return (
    <Button
      variant="text"
      title={remainingSeconds > 0 ? t('resendIn', { time: text }) : t('resend')}
      disabled={remainingSeconds > 0}
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}
