import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme, type Tone } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  tone?: Tone;
  /** Whether the chip lies over the viewport. */
  isFloating?: boolean;
  role?: 'button' | 'radio' | 'switch';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  tone,
  isFloating,
  role = 'button',
}: ChipProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const unselectedColor = tone ? tones[tone].label : colors.text;
  const color = isSelected ? colors.background : unselectedColor;

  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={styles.touchArea}
    >
      <View
        style={[styles.chip, isFloating ? styles.floating : styles.outlined, isSelected && styles.selected]}
      >
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text
          variant={isFloating ? 'captionStrong' : 'label'}
          numberOfLines={1}
          maxFontSizeMultiplier={isFloating ? 1.2 : 1.6}
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', flexShrink: 1 },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  outlined: { borderWidth: 1, borderColor: colors.divider },
  floating: { boxShadow: shadow },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
}));
