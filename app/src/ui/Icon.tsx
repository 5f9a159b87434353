import type { LucideIcon } from 'lucide-react-native';
import { View, type ColorValue } from 'react-native';
import { useTheme } from './theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorValue;
  size?: number;
}

/** A decorative icon: the control around it carries the accessible name. */
export function Icon({ icon: Glyph, color, size = 20 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={color ?? colors.text} size={size} />
    </View>
  );
}
