import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@label-designer/api/auth';
import { Redirect } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { AuthScreen } from '../components/AuthScreen';
import { CodeField } from '../components/CodeField';
import { IconTile } from '../components/IconTile';
import { RequestError } from '../components/RequestError';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { useSignInFlow } from '../SignInFlowContext';
import { useSubmission } from '../useSubmission';

export const VerifyCodeScreen = observer(function VerifyCodeScreen() {
  const flow = useSignInFlow();
  const { isBusy, errors, clearError, submit } = useSubmission();
  const [code, setCode] = useState('');
  if (flow.resendTime === null) return <Redirect href="/sign-in" />;

  function changeCode(newCode: string) {
    setCode(newCode);
    clearError('code');
  }

  function verifyCode(completeCode: string) {
    submit({ request: () => flow.verifyEmail(completeCode) });
  }

  return (
    <AuthScreen
      illustration={<IconTile icon={MailCheck} tone="blue" />}
      title="Check your email"
      description={
        <>
          Enter the code we sent to <Text variant="label">{flow.normalizedEmail}</Text>. It works for{' '}
          {CODE_LIFETIME_MINUTES}&nbsp;minutes.
        </>
      }
    >
      <CodeField value={code} error={errors.code} onChangeCode={changeCode} onComplete={verifyCode} />
      <RequestError errors={errors} />
      <Button
        label="Verify"
        disabled={code.length < CODE_LENGTH}
        isBusy={isBusy}
        onPress={() => verifyCode(code)}
      />
      <View>
        <ResendCodeButton
          resendTime={flow.resendTime}
          sendCode={() => flow.sendVerificationCode()}
          onSent={() => changeCode('')}
        />
        <Text variant="caption" color="secondary" align="center">
          No code? Look in your spam folder. If this email already has an account, go back and sign in.
        </Text>
      </View>
    </AuthScreen>
  );
});
