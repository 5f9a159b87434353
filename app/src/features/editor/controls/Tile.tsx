import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { playHaptic } from '../../../ui/haptics';
import { Text } from '../../../ui/Text';
import { createThemedStyles, DISABLED_OPACITY, RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { SectionTone } from './SectionTone';

export const TILE_GAP = SPACING.sm;
export const TILE_PICTURE_HEIGHT = 26;

interface TileProps {
  label: string;
  /** Without a width, the tile shares its row equally with the others. */
  width?: number;
  isSelected: boolean;
  disabled?: boolean;
  renderPicture: (color: string) => ReactNode;
  onSelect: () => void;
}

/** A radio button that shows its option as a picture. */
export function Tile({ label, width, isSelected, disabled = false, renderPicture, onSelect }: TileProps) {
  const styles = useStyles();
  const tone = useContext(SectionTone);
  const { colors, tones } = useTheme();
  const selectedStyle = { borderColor: tones[tone].label, backgroundColor: tones[tone].tint };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onSelect();
      }}
      style={[
        styles.tile,
        width === undefined ? styles.flexible : { width },
        isSelected && selectedStyle,
        disabled && styles.disabled,
      ]}
    >
      <View style={styles.picture}>{renderPicture(isSelected ? tones[tone].label : colors.text)}</View>
      <Text variant="tag" color={isSelected ? tone : 'secondary'} align="center" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    gap: 2,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 6,
    borderRadius: RADIUS.sm,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  flexible: { flex: 1 },
  picture: { height: TILE_PICTURE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
}));
