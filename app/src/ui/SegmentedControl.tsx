import { View } from 'react-native';
import { playHaptic } from './haptics';
import { Text } from './Text';
import { createThemedStyles, DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  disabled?: boolean;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  function selectOption(option: SegmentOption<Value>) {
    if (option.value === value) return;
    playHaptic('selection');
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => selectOption(option)}
            style={[styles.touchArea, option.disabled && styles.disabled]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.field,
  },
  touchArea: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sm - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.raised, boxShadow: shadow },
  disabled: { opacity: DISABLED_OPACITY },
}));
