import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, useTheme } from '../../ui/theme';

interface ThumbnailProps {
  /** `null` shows the empty tile. */
  source: ImageSource | number | null;
  /** The model's base colour as `#RRGGBB`, a wash of which is the tile's colour. */
  baseColor?: string;
  /** A pale tile colour as `#RRGGBB`, instead of the wash of `baseColor`. */
  tint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Alpha suffixes of `#RRGGBBAA` colours. */
const WASH_ALPHA = '21';
const DARK_TINT_ALPHA = '1F';

/** A transparent picture of a model on a tinted tile. It is decorative, so screen readers skip it. */
export function Thumbnail({ source, baseColor, tint, style }: ThumbnailProps) {
  const { colors, isDark } = useTheme();
  const themedTint = tint && isDark ? tint + DARK_TINT_ALPHA : tint;
  const washColor = themedTint ?? (baseColor && baseColor + WASH_ALPHA);
  return (
    <View
      aria-hidden
      style={[styles.tile, washColor !== undefined && { backgroundColor: colors.field }, style]}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: washColor }]}>
        <Image source={source} alt="" contentFit="contain" style={styles.picture} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.sm, overflow: 'hidden' },
  picture: { flex: 1 },
});
