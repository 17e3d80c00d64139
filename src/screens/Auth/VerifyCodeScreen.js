import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode, useVerifyCode } from '../../api/auth';
import { Button } from '../../components/Button';
import { CODE_LENGTH, CodeInput } from '../../components/CodeInput';
import { IconButton } from '../../components/IconButton';
import { ResendCodeButton } from '../../components/ResendCodeButton';
import { getErrorMessage } from '../../components/Toast';
import { isolateLeftToRight } from '../../utils/bidi';
import { AuthLayout } from './AuthLayout';

export function VerifyCodeScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const [code, setCode] = useState('');
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();

  function changeCode(nextCode) {
    if (verifyCode.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) {
      verifyCode.mutate({ email, code: nextCode });
    }
  }

  async function resendCode() {
    await requestCode.mutateAsync({ email });
    changeCode('');
  }

  return (
    <AuthLayout
      mark={
        <IconButton
          variant="white"
          icon="chevron-left"
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
        />
      }
      headline={t('codeTitle')}
      lead={t('codeLead', { email: isolateLeftToRight(email) })}
    >
      <CodeInput
        value={code}
        onChange={changeCode}
        error={verifyCode.error && getErrorMessage(verifyCode.error)}
      />
      <Button
        title={t('signIn')}
        disabled={code.length < CODE_LENGTH}
        isLoading={verifyCode.isPending}
        onPress={() => verifyCode.mutate({ email, code })}
      />
      <ResendCodeButton sendCode={resendCode} />
    </AuthLayout>
  );
}
