import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, useTheme } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'floating' | 'filled' | 'plain';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'floating', disabled }: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const enabledColor = variant === 'plain' ? colors.secondaryText : colors.text;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <Icon icon={icon} color={disabled ? colors.outline : enabledColor} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { backgroundColor: colors.surface, boxShadow: shadow },
  filled: { backgroundColor: colors.field },
  plain: {},
}));
