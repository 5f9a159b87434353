import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { SPACING, useTheme } from '../../../ui/theme';

/** A line of explanation under a control. */
export function Hint({ icon, children }: { icon: LucideIcon; children: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={16} color={colors.secondaryText} />
      <Text variant="caption" color="secondary" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
