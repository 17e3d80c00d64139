import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../api/account';
import { useRequestConfirmationCode } from '../api/auth';
import { colors } from '../constants/colors';
import { isolateLeftToRight } from '../utils/bidi';
import { AppText } from './AppText';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { OnlineButton } from './OnlineButton';
import { ResendCodeButton } from './ResendCodeButton';
import { ScreenBody, ScreenFooter } from './Screen';
import { getErrorMessage } from './Toast';

/**
 * The body and footer of a screen that asks for the confirmation code, which has been sent.
 * `children` say what is being confirmed; `onConfirm(code)` may reject with an ApiError.
 */
export function CodeConfirmation({
  actionLabel,
  isDestructive = false,
  onConfirm,
  children,
}) {
  const { t } = useTranslation('auth');
  const { email } = useAccount();
  const requestCode = useRequestConfirmationCode();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function changeCode(nextCode) {
    setCode(nextCode);
    setError(null);
  }

  async function resendCode() {
    await requestCode.mutateAsync();
    changeCode('');
  }

  async function submitCode() {
    setError(null);
    setIsSubmitting(true);
    try {
      await onConfirm(code);
    } catch (confirmError) {
      setError(getErrorMessage(confirmError));
    }
    setIsSubmitting(false);
  }

  return (
    <>
      <ScreenBody>
        {children}
        <AppText role="heading" variant="tabTitle">
          {t('codeTitle')}
        </AppText>
        <AppText color={colors.textSecondary}>
          {t('codeLead', { email: isolateLeftToRight(email) })}
        </AppText>
        <CodeInput value={code} onChange={changeCode} error={error} />
        <ResendCodeButton sendCode={resendCode} />
      </ScreenBody>
      <ScreenFooter>
        <OnlineButton
          variant={isDestructive ? 'destructive' : 'primary'}
          title={actionLabel}
          disabled={code.length < CODE_LENGTH}
          isLoading={isSubmitting}
          onPress={submitCode}
        />
      </ScreenFooter>
    </>
  );
}
