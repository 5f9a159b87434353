import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playHaptic } from './haptics';
import { Text } from './Text';
import {
  createThemedStyles,
  DISABLED_OPACITY,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useTheme,
  type Tone,
} from './theme';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  tone?: Tone;
  disabled?: boolean;
}

const KNOB_SIZE = 24;
const KNOB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** A labelled switch. The whole row is one control, for a thumb and for a screen reader. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  tone = 'accent',
  disabled,
}: SwitchRowProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? KNOB_TRAVEL : 0, { duration: 160 }) }],
  }));

  function toggleValue() {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={toggleValue}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text color={disabled ? 'secondary' : 'text'}>{label}</Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      <View
        style={[styles.track, value && { backgroundColor: tones[tone].label }, disabled && styles.disabled]}
      >
        <Animated.View style={[styles.knob, knobStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
  track: {
    width: KNOB_SIZE + KNOB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.knob,
    boxShadow: shadow,
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
