import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { RADIUS, SPACING, type Tone, useTheme } from '../../../ui/theme';

export function IconTile({ icon, tone }: { icon: LucideIcon; tone: Tone }) {
  const { label, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Icon icon={icon} color={label} size={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 60,
    height: 60,
    marginTop: SPACING.lg,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
