import { computeLuminance } from '@label-designer/generator/color/contrast';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { playHaptic } from '../../../../ui/haptics';
import { Icon } from '../../../../ui/Icon';
import { MIN_TOUCH_SIZE } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/Touchable';
import { ColorDot } from './ColorDot';
import { FILAMENT_COLORS } from './filamentColors';

const COLUMN_COUNT = 6;
/** Above this luminance a black check mark is clearer than a white one. */
const LIGHT_COLOR_LUMINANCE = 0.3;

interface SwatchesProps {
  label: string;
  color: string;
  onSelect: (color: string) => void;
}

export function Swatches({ label, color, onSelect }: SwatchesProps) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {FILAMENT_COLORS.map(({ name, hex }) => {
        const isSelected = hex === color.toUpperCase();
        const checkColor = computeLuminance(hex) > LIGHT_COLOR_LUMINANCE ? '#000000' : '#FFFFFF';
        return (
          <Touchable
            key={hex}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onSelect(hex);
            }}
            style={styles.swatch}
          >
            <ColorDot color={hex} size={36}>
              {isSelected && <Icon icon={Check} color={checkColor} />}
            </ColorDot>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    // Rounded down, so that a rounding error in layout cannot wrap the last column.
    width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
