import Slider from '@react-native-community/slider';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { roundDecimal } from './decimal';
import { NumberField, type NumberFieldProps } from './NumberField';
import { Text } from './Text';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SPACING, useTheme, type Tone } from './theme';

interface NumberSliderProps extends NumberFieldProps {
  step: number;
  tone?: Tone;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Below this window width, in units of the text size, the label moves above the slider. */
const MIN_INLINE_WIDTH = 350;
const LABEL_WIDTH = 92;

/** A slider beside a typed number. `onChangeEnd` follows the last `onChange` of a drag or of typing. */
export function NumberSlider({ step, tone = 'accent', ...fieldProps }: NumberSliderProps) {
  const { label, value, min, max, unit = '', disabled, onChange, onChangeEnd } = fieldProps;
  const { colors, tones } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;
  const clampToRange = (number: number) => roundDecimal(Math.min(max, Math.max(min, number)));

  function adjustValue(actionName: string) {
    if (disabled) return;
    onChange(clampToRange(value + (actionName === 'increment' ? step : -step)));
    onChangeEnd?.();
  }

  return (
    <View style={styles.row}>
      <Text
        aria-hidden
        color={disabled ? 'secondary' : 'text'}
        style={{ width: isInline ? LABEL_WIDTH * fontScale : '100%' }}
      >
        {label}
      </Text>
      {/* The native slider speaks a percentage, so this view gives screen readers the value and its unit. */}
      <View
        accessible
        // iOS ignores `role="slider"`, so VoiceOver could not change the value.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={disabled}
        aria-valuetext={`${roundDecimal(value)} ${unit}`.trim()}
        aria-valuenow={Platform.OS === 'web' ? value : undefined}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={(event) => adjustValue(event.nativeEvent.actionName)}
        style={[styles.track, disabled && styles.disabled]}
      >
        <View aria-hidden>
          {/* The slider runs from 0, because it takes a value of 0 for its minimum. */}
          <Slider
            testID={`${label} slider`}
            value={clampToRange(value) - min}
            minimumValue={0}
            maximumValue={roundDecimal(max - min)}
            step={step}
            disabled={disabled}
            tapToSeek
            onSlidingStart={() => Keyboard.dismiss()}
            onValueChange={(offset) => onChange(clampToRange(min + offset))}
            onSlidingComplete={() => onChangeEnd?.()}
            minimumTrackTintColor={tones[tone].label}
            maximumTrackTintColor={colors.divider}
            thumbTintColor={tones[tone].label}
            thumbSize={24}
            style={styles.slider}
          />
        </View>
      </View>
      <NumberField {...fieldProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
  disabled: { opacity: DISABLED_OPACITY },
});
