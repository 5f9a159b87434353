import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { DesignAction } from './designActions';

interface SwipeActionsProps {
  actions: DesignAction[];
  onPress: (name: DesignAction['name']) => void;
}

/** Hidden from screen readers and the keyboard, which reach the same actions through the row and its menu. */
export function SwipeActions({ actions, onPress }: SwipeActionsProps) {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden style={styles.actions}>
      {actions.map(({ name, label, icon, tone }) => (
        <Touchable
          key={name}
          tabIndex={-1}
          onPress={() => onPress(name)}
          style={[styles.action, { backgroundColor: tones[tone].label }]}
        >
          <Icon icon={icon} color={colors.onAccent} />
          <Text variant="captionStrong" maxFontSizeMultiplier={1.2} style={{ color: colors.onAccent }}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
});
