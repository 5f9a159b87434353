import { CODE_LIFETIME_MINUTES } from '@label-designer/api/auth';
import { Redirect } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { AuthScreen } from '../components/AuthScreen';
import { CodeField } from '../components/CodeField';
import { IconTile } from '../components/IconTile';
import { PasswordField } from '../components/PasswordField';
import { RequestError } from '../components/RequestError';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { validateCode, validateNewPassword } from '../formErrors';
import { useSignInFlow } from '../SignInFlowContext';
import { useSubmission } from '../useSubmission';

/** The code and the password share a screen, because the server checks them in one request. */
export const NewPasswordScreen = observer(function NewPasswordScreen() {
  const flow = useSignInFlow();
  const { isBusy, errors, clearError, submit } = useSubmission();
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const passwordInput = useRef<TextInput>(null);
  if (flow.resendTime === null) return <Redirect href="/sign-in" />;

  function changeCode(newCode: string) {
    setCode(newCode);
    clearError('code');
  }

  function resetPassword() {
    submit({
      validationErrors: { ...validateCode(code), ...validateNewPassword(password) },
      request: () => flow.resetPassword(code, password),
    });
  }

  return (
    <AuthScreen
      illustration={<IconTile icon={LockKeyhole} tone="green" />}
      title="Set a new password"
      description={
        <>
          If <Text variant="label">{flow.normalizedEmail}</Text> has an account, we sent it a code. It works
          for {CODE_LIFETIME_MINUTES}&nbsp;minutes.
        </>
      }
    >
      <CodeField
        value={code}
        error={errors.code}
        onChangeCode={changeCode}
        onComplete={() => passwordInput.current?.focus()}
      />
      <PasswordField
        isNew
        label="New password"
        ref={passwordInput}
        value={password}
        error={errors.password}
        onChangeText={(newPassword) => {
          setPassword(newPassword);
          clearError('password');
        }}
        onSubmit={resetPassword}
      />
      <RequestError errors={errors} />
      <Button label="Save and sign in" isBusy={isBusy} onPress={resetPassword} />
      <ResendCodeButton
        resendTime={flow.resendTime}
        sendCode={() => flow.sendResetCode()}
        onSent={() => changeCode('')}
      />
    </AuthScreen>
  );
});
