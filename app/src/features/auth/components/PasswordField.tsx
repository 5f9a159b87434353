import { MIN_PASSWORD_LENGTH } from '@label-designer/api/auth';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type Ref, useState } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '../../../ui/IconButton';
import { TextField } from '../../../ui/TextField';

interface PasswordFieldProps {
  label?: string;
  /** A new password shows its rule, and the password manager offers to generate it. */
  isNew?: boolean;
  value: string;
  error?: string;
  hasError?: boolean;
  ref: Ref<TextInput>;
  onChangeText: (password: string) => void;
  onSubmit: () => void;
}

export function PasswordField({
  label = 'Password',
  isNew = false,
  onSubmit,
  ...fieldProps
}: PasswordFieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...fieldProps}
      label={label}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={isNew ? `minlength: ${MIN_PASSWORD_LENGTH};` : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
