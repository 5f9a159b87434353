import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADIUS } from './theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: RADIUS.lg, backgroundColor: colors.surface, overflow: 'hidden' },
}));
