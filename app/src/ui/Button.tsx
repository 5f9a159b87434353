import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme, type Theme, type Tone } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'outline' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** The label's colour in the secondary, outline and plain variants. */
  tone?: Tone;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

function getButtonColors({ colors, tones }: Theme, variant: ButtonVariant, tone: Tone | undefined) {
  const labelColor = tone ? tones[tone].label : colors.text;
  switch (variant) {
    case 'primary':
      return { backgroundColor: colors.accent, labelColor: colors.onAccent };
    case 'danger':
      return { backgroundColor: colors.danger, labelColor: colors.onDanger };
    case 'secondary':
      return { backgroundColor: colors.field, labelColor };
    case 'outline':
      return { backgroundColor: colors.surface, labelColor };
    case 'plain':
      return { backgroundColor: 'transparent', labelColor: tones[tone ?? 'accent'].label };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  tone,
  disabled = false,
  isBusy = false,
  style,
  'aria-label': accessibleName = label,
}: ButtonProps) {
  const theme = useTheme();
  // Fading a filled button would make its label illegible, and the label may say why it is disabled.
  const isGrayedOut = disabled && (variant === 'primary' || variant === 'danger');
  const { backgroundColor, labelColor } = isGrayedOut
    ? { backgroundColor: theme.colors.divider, labelColor: theme.colors.secondaryText }
    : getButtonColors(theme, variant, tone);
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.touchArea, disabled && !isGrayedOut && styles.disabled, style]}
    >
      <View
        style={[
          styles.face,
          isSmall ? styles.small : styles.regular,
          { backgroundColor },
          variant === 'outline' && { borderWidth: 1, borderColor: theme.colors.divider },
          variant === 'plain' && styles.plain,
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={labelColor} />}
        {icon && !isBusy && <Icon icon={icon} color={labelColor} size={isSmall ? 16 : 20} />}
        <Text
          variant={isSmall ? 'captionStrong' : 'headline'}
          align="center"
          style={[styles.label, { color: labelColor }]}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  regular: {
    minHeight: 52,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  small: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
  },
  plain: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
