import { useRef, useState } from 'react';
import { Platform, Pressable, useWindowDimensions, type TextInput } from 'react-native';
import { parseDecimal, roundDecimal } from './decimal';
import { Input } from './Input';
import { MAX_FONT_SCALE, Text } from './Text';
import { createThemedStyles, DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, TYPOGRAPHY } from './theme';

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

/** Fits five characters and a unit, so that the slider beside the box keeps its length during a drag. */
const BOX_WIDTH = 80;
const DIGIT_WIDTH = 9.8;
const SEPARATOR_WIDTH = 4.6;
const CARET_WIDTH = 2;
const MAX_LENGTH = 8;

/** iOS's decimal pad has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function estimateInputWidth(text: string): number {
  const digitCount = text.replace(/[.,]/g, '').length;
  return Math.max(1, digitCount) * DIGIT_WIDTH + (text.length - digitCount) * SEPARATOR_WIDTH + CARET_WIDTH;
}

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
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  // Stands in for `value` until typing ends, so that a half-typed number is not reformatted.
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? String(roundDecimal(value));
  const isInRange = (number: number) => number >= min && number <= max;

  function handleChangeText(newText: string) {
    const number = parseDecimal(newText);
    setTypedText(newText);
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
        { minWidth: BOX_WIDTH * textScale },
        isFocused && styles.focused,
        hasError && styles.invalid,
        disabled && styles.disabled,
      ]}
    >
      <Input
        ref={inputRef}
        aria-label={unit ? `${label} in ${unit}` : `${label} value`}
        aria-invalid={hasError}
        value={text}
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
        maxLength={MAX_LENGTH}
        selectTextOnFocus
        style={[styles.input, { width: estimateInputWidth(text) * textScale }]}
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
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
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
    textAlign: 'right',
    fontFamily: TYPOGRAPHY.label.fontFamily,
    fontSize: TYPOGRAPHY.label.fontSize,
  },
}));
