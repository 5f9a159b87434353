import { useEffect, useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE } from './Text';
import { TYPOGRAPHY, useTheme } from './theme';

export interface InputProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** The themed text input inside every field. The field around it draws the focus ring. */
export function Input({ value, onChangeText, style, ...inputProps }: InputProps) {
  const { colors, isDark } = useTheme();

  // Inside a sheet, `value` arrives one render late through the portal. Without this echo of the
  // typed text, the input would revert each keystroke for that render and lose its caret position.
  const [echoedText, setEchoedText] = useState<string | null>(null);
  useEffect(() => setEchoedText(null), [echoedText]);

  function handleChangeText(text: string) {
    setEchoedText(text);
    onChangeText(text);
  }

  return (
    <TextInput
      value={echoedText ?? value}
      onChangeText={handleChangeText}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

// A line height moves the text of a single-line input off centre on iOS.
const { fontFamily, fontSize } = TYPOGRAPHY.input;

const styles = StyleSheet.create({
  input: { fontFamily, fontSize, minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
