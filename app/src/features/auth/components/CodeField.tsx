import { CODE_LENGTH } from '@label-designer/api/auth';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../../ui/FieldError';
import { Input } from '../../../ui/Input';
import { Text } from '../../../ui/Text';
import { createThemedStyles, RADIUS, SPACING } from '../../../ui/theme';

interface CodeFieldProps {
  value: string;
  error: string | undefined;
  onChangeCode: (code: string) => void;
  /** Called after `onChangeCode` when the last digit arrives. */
  onComplete: (code: string) => void;
}

/** One input lies over the boxes, so that paste, autofill and screen readers see a single field. */
export function CodeField({ value, error, onChangeCode, onComplete }: CodeFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  function handleChangeText(text: string) {
    const digits = text.replace(/\D/g, '');
    // Digits typed or pasted after a full code start a new one.
    const isRestart = value.length === CODE_LENGTH && digits.length > CODE_LENGTH;
    const code = isRestart ? digits.slice(CODE_LENGTH, 2 * CODE_LENGTH) : digits.slice(0, CODE_LENGTH);
    if (code === value) return;
    onChangeCode(code);
    if (code.length === CODE_LENGTH) onComplete(code);
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.activeBox,
                Boolean(error) && styles.invalidBox,
              ]}
            >
              <Text variant="title">{value.charAt(index)}</Text>
            </View>
          ))}
        </View>
        <Input
          aria-label={`${CODE_LENGTH}-digit code`}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={handleChangeText}
          selection={{ start: value.length, end: value.length }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          selectionColor="transparent"
          style={styles.input}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: { gap: SPACING.sm },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md - 2,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  activeBox: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalidBox: { borderColor: tones.red.label },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, color: 'transparent', opacity: 0.02 },
}));
