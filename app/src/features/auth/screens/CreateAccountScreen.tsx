import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '../../../ui/Button';
import { AuthScreen } from '../components/AuthScreen';
import { EmailField } from '../components/EmailField';
import { IconTile } from '../components/IconTile';
import { PasswordField } from '../components/PasswordField';
import { RequestError } from '../components/RequestError';
import { validateEmail, validateNewPassword } from '../formErrors';
import { useSignInFlow } from '../SignInFlowContext';
import { useSubmission } from '../useSubmission';

export const CreateAccountScreen = observer(function CreateAccountScreen() {
  const flow = useSignInFlow();
  const { isBusy, errors, clearError, submit } = useSubmission();
  const passwordInput = useRef<TextInput>(null);

  function createAccount() {
    submit({
      validationErrors: { ...validateEmail(flow.email), ...validateNewPassword(flow.password) },
      request: () => flow.sendVerificationCode(),
      onSuccess: () => router.navigate('/sign-in/code'),
    });
  }

  return (
    <AuthScreen
      illustration={<IconTile icon={UserRoundPlus} tone="accent" />}
      title="Create your account"
      description="Keep your designs on all your devices. We’ll email you a code to confirm it’s you."
    >
      <EmailField
        error={errors.email}
        returnKeyType="next"
        onChange={() => clearError('email')}
        onSubmit={() => passwordInput.current?.focus()}
      />
      <PasswordField
        isNew
        ref={passwordInput}
        value={flow.password}
        error={errors.password}
        onChangeText={(password) => {
          flow.setPassword(password);
          clearError('password');
        }}
        onSubmit={createAccount}
      />
      <RequestError errors={errors} />
      <Button label="Create account" isBusy={isBusy} onPress={createAccount} />
    </AuthScreen>
  );
});
