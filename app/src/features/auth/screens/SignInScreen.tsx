import { router, useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useStores } from '../../../AppContext';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/FieldError';
import { SPACING } from '../../../ui/theme';
import { AuthScreen } from '../components/AuthScreen';
import { EmailField } from '../components/EmailField';
import { PasswordField } from '../components/PasswordField';
import { RequestError } from '../components/RequestError';
import { SignInIllustration } from '../components/SignInIllustration';
import { validateCurrentPassword, validateEmail } from '../formErrors';
import type { SessionExpiry } from '../SessionStore';
import { useSignInFlow } from '../SignInFlowContext';
import { useSubmission } from '../useSubmission';

function getHeading(purpose: string | undefined, expiry: SessionExpiry | null) {
  if (expiry?.isAccountDeleted) {
    return { title: 'Sign in', description: `The account ${expiry.email} has been deleted.` };
  }
  if (expiry) {
    return { title: 'Sign in again', description: 'Your session expired. Your work is safe.' };
  }
  if (purpose === 'save' || purpose === 'export') {
    return { title: `Sign in to ${purpose}`, description: 'Your design stays just as you left it.' };
  }
  return { title: 'Sign in', description: 'Save your designs and export them for printing.' };
}

export const SignInScreen = observer(function SignInScreen() {
  const { editor } = useStores();
  const flow = useSignInFlow();
  const { purpose } = useLocalSearchParams<{ purpose?: string }>();
  const { isBusy, errors, clearError, submit } = useSubmission();
  const passwordInput = useRef<TextInput>(null);
  const editorModel = purpose ? (editor.document?.preview.model ?? null) : null;

  function logIn() {
    submit({
      validationErrors: { ...validateEmail(flow.email), ...validateCurrentPassword(flow.password) },
      request: () => flow.logIn(),
      onSuccess: (outcome) => {
        if (outcome === 'codeSent') router.navigate('/sign-in/code');
      },
    });
  }

  return (
    <AuthScreen
      {...getHeading(purpose, flow.expiry)}
      illustration={<SignInIllustration model={editorModel} />}
      backIcon={X}
      backLabel="Close"
    >
      <EmailField
        error={errors.email}
        returnKeyType="next"
        onChange={() => clearError('email')}
        onSubmit={() => passwordInput.current?.focus()}
      />
      <View>
        <PasswordField
          ref={passwordInput}
          value={flow.password}
          hasError={Boolean(errors.password)}
          onChangeText={(password) => {
            flow.setPassword(password);
            clearError('password');
          }}
          onSubmit={logIn}
        />
        <View style={styles.passwordFooter}>
          {errors.password ? <FieldError message={errors.password} /> : null}
          <Button
            label="Forgot password?"
            variant="plain"
            size="small"
            style={styles.forgotButton}
            onPress={() => router.navigate('/sign-in/forgot-password')}
          />
        </View>
      </View>
      <RequestError errors={errors} />
      <View style={styles.buttons}>
        <Button label="Sign in" isBusy={isBusy} onPress={logIn} />
        <Button
          label="Create account"
          variant="secondary"
          onPress={() => router.navigate('/sign-in/create-account')}
        />
      </View>
    </AuthScreen>
  );
});

const styles = StyleSheet.create({
  passwordFooter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: -SPACING.md },
  forgotButton: { marginLeft: 'auto', flexShrink: 1 },
  buttons: { gap: SPACING.md },
});
