import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACING, useTheme, type Tone } from './theme';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <Text variant="tag" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
  },
});
