import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { TYPOGRAPHY, useTheme, type TextVariant, type Theme, type Tone } from './theme';

type TextColor = 'text' | 'secondary' | Tone;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: TextStyle['textAlign'];
}

export const MAX_FONT_SCALE = 2;
const MAX_HEADING_FONT_SCALE = 1.4;

function resolveColor(theme: Theme, color: TextColor): string {
  if (color === 'text') return theme.colors.text;
  if (color === 'secondary') return theme.colors.secondaryText;
  return theme.tones[color].label;
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const theme = useTheme();
  const isHeading = variant === 'largeTitle' || variant === 'title';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: resolveColor(theme, color), textAlign: align }, style]}
      {...textProps}
    />
  );
}
