import { observer } from 'mobx-react-lite';

import { TextField } from '../../../ui/TextField';
import { useSignInFlow } from '../SignInFlowContext';

interface EmailFieldProps {
  error: string | undefined;
  returnKeyType: 'next' | 'send';
  onChange: () => void;
  onSubmit: () => void;
}

/** Edits the flow's email, so an address typed on one screen is there on the next. */
export const EmailField = observer(function EmailField({
  error,
  returnKeyType,
  onChange,
  onSubmit,
}: EmailFieldProps) {
  const flow = useSignInFlow();
  return (
    <TextField
      label="Email"
      placeholder="name@example.com"
      value={flow.email}
      onChangeText={(email) => {
        flow.setEmail(email);
        onChange();
      }}
      error={error}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with a `username` field, not with an `emailAddress` one.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType={returnKeyType}
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
    />
  );
});
