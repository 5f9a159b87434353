import { useRef, useState } from 'react';
import { Platform, Pressable, useWindowDimensions, type TextInput } from 'react-native';
import { parseDecimal, roundDecimal } from './decimal';
import { Input } from './Input';
import { MAX_FONT_SCALE, Text } from './Text';
import { createThemedStyles, DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from './theme';

export interface NumberFieldProps {
  label: string;
  value: number;
  min: number;
  max: number;
  unit?: string;
  hasError?: boolean;
  disabled?: boolean;
  /** Receives each typed number within the range at once, and a number outside it when typing ends. */
  onChange: (value: number) => void;
  onChangeEnd?: () => void;
}

const INPUT_WIDTH = 44;

/** iOS's decimal pad has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberField({
  label,
  value,
  min,
  max,
  unit,
  hasError = false,
  disabled = false,
  onChange,
  onChangeEnd,
}: NumberFieldProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  // Stands in for `value` until typing ends, so that a half-typed number is not reformatted.
  const [typedText, setTypedText] = useState<string | null>(null);
  const isInRange = (number: number) => number >= min && number <= max;

  function handleChangeText(text: string) {
    const number = parseDecimal(text);
    setTypedText(text);
    if (number !== null && isInRange(number)) onChange(number);
  }

  function finishTyping() {
    if (typedText === null) return;
    const number = parseDecimal(typedText);
    if (number !== null && !isInRange(number)) onChange(number);
    setTypedText(null);
    onChangeEnd?.();
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        disabled && styles.disabled,
      ]}
    >
      <Input
        ref={inputRef}
        aria-label={unit ? `${label} in ${unit}` : `${label} value`}
        aria-invalid={hasError}
        value={typedText ?? String(roundDecimal(value))}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          finishTyping();
        }}
        onSubmitEditing={finishTyping}
        readOnly={disabled}
        keyboardType={min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
        enterKeyHint="done"
        selectTextOnFocus
        style={[
          styles.input,
          { width: INPUT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE), textAlign: unit ? 'right' : 'center' },
        ]}
      />
      {unit ? (
        <Text aria-hidden variant="caption" color="secondary">
          {unit}
        </Text>
      ) : null}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  box: {
    minWidth: 80,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.sm,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: tones.red.label },
  disabled: { opacity: DISABLED_OPACITY },
  input: {
    alignSelf: 'stretch',
    fontFamily: TYPOGRAPHY.label.fontFamily,
    fontSize: TYPOGRAPHY.label.fontSize,
  },
}));
