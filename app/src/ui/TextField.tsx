import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { createThemedStyles, RADIUS, SPACING, TYPOGRAPHY } from './theme';

interface TextFieldProps extends InputProps {
  label: string;
  isLabelHidden?: boolean;
  /** Shown under the field and announced. */
  error?: string;
  /** Marks the field as invalid when the message is shown elsewhere. */
  hasError?: boolean;
  hint?: string;
  trailing?: ReactNode;
}

const MAX_MULTILINE_HEIGHT = 160;
const BORDER_WIDTH = 1.5;

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hasError = Boolean(error),
  hint,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const input = (
    <Input
      aria-label={label}
      aria-invalid={hasError}
      accessibilityHint={error ?? hint}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[styles.padding, inputProps.multiline && styles.multilineInput, style]}
      {...inputProps}
    />
  );

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
        <View style={styles.inputArea}>
          {inputProps.multiline && (
            // This invisible copy gives the field the height of its text, which a browser's textarea lacks.
            <Text aria-hidden variant="input" style={[styles.padding, styles.sizer, style]}>
              {`${inputProps.value || (inputProps.placeholder ?? '')}\u200B`}
            </Text>
          )}
          {input}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    borderRadius: RADIUS.md - 2,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: tones.red.label },
  inputArea: { flex: 1 },
  padding: { minHeight: 48, paddingHorizontal: SPACING.md, paddingTop: 13, paddingBottom: 13 },
  sizer: { opacity: 0, maxHeight: MAX_MULTILINE_HEIGHT, overflow: 'hidden' },
  multilineInput: {
    ...TYPOGRAPHY.input,
    position: 'absolute',
    width: '100%',
    height: '100%',
    textAlignVertical: 'top',
  },
  trailing: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    paddingRight: 2,
  },
}));
