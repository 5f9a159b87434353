import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../../../ui/theme';

export function ColorDot({ color, size, children }: { color: string; size: number; children?: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.dot, { width: size, height: size, backgroundColor: color }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ isDark }) => ({
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: isDark ? 'rgba(255, 255, 255, 0.25)' : 'rgba(0, 0, 0, 0.14)',
  },
}));
