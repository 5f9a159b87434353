import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, useTheme } from '../../ui/theme';

/** `null` shows the empty tile. */
export type ThumbnailSource = ImageSource | number | null;

interface ThumbnailProps {
  source: ThumbnailSource;
  /** The tile's pale colour as `#RRGGBB`. Without it the tile is transparent. */
  tint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The alpha suffix of a `#RRGGBBAA` colour. */
const DARK_TINT_ALPHA = '1F';

/** A transparent picture of a model on a tinted tile. It is decorative, so screen readers skip it. */
export function Thumbnail({ source, tint, style }: ThumbnailProps) {
  const { colors, isDark } = useTheme();
  const themedTint = tint && isDark ? tint + DARK_TINT_ALPHA : tint;
  return (
    <View aria-hidden style={[styles.tile, tint !== undefined && { backgroundColor: colors.field }, style]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: themedTint }]}>
        <Image source={source} alt="" contentFit="contain" style={styles.picture} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.sm, overflow: 'hidden' },
  picture: { flex: 1 },
});
