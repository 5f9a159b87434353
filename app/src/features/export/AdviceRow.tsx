import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING, TYPOGRAPHY } from '../../ui/theme';

export const ADVICE_SYMBOL_SIZE = TYPOGRAPHY.caption.lineHeight;

export function AdviceRow({ symbol, text }: { symbol: ReactNode; text: string }) {
  return (
    <View style={styles.row}>
      {symbol}
      <Text variant="caption" color="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  text: { flex: 1 },
});
