import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './action';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, RADIUS, SPACING, useTheme } from './theme';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  illustration?: ReactNode;
  action?: Action;
}

export function EmptyState({ title, message, icon, illustration, action }: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconTile}>
          <Icon icon={icon} color={colors.secondaryText} size={28} />
        </View>
      )}
      <Text variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconTile: { marginBottom: SPACING.sm, padding: 18, borderRadius: RADIUS.lg, backgroundColor: colors.field },
  message: { maxWidth: 300 },
  action: { minWidth: 216, marginTop: SPACING.md },
}));
