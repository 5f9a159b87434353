import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';

import { Button } from '../../../ui/Button';
import { AuthScreen } from '../components/AuthScreen';
import { EmailField } from '../components/EmailField';
import { IconTile } from '../components/IconTile';
import { RequestError } from '../components/RequestError';
import { validateEmail } from '../formErrors';
import { useSignInFlow } from '../SignInFlowContext';
import { useSubmission } from '../useSubmission';

export function ForgotPasswordScreen() {
  const flow = useSignInFlow();
  const { isBusy, errors, clearError, submit } = useSubmission();

  function sendCode() {
    submit({
      validationErrors: validateEmail(flow.email),
      request: () => flow.sendResetCode(),
      onSuccess: () => router.navigate('/sign-in/new-password'),
    });
  }

  return (
    <AuthScreen
      illustration={<IconTile icon={KeyRound} tone="amber" />}
      title="Reset your password"
      description="We’ll email you a code so that you can choose a new one."
    >
      <EmailField
        error={errors.email}
        returnKeyType="send"
        onChange={() => clearError('email')}
        onSubmit={sendCode}
      />
      <RequestError errors={errors} />
      <Button label="Send code" isBusy={isBusy} onPress={sendCode} />
    </AuthScreen>
  );
}
