import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { createThemedStyles, SPACING } from './theme';

/** A card of rows with a divider between each two. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="captionStrong" color="secondary" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card>
        <View style={styles.rows}>
          {Children.map(children, (row) => (row ? <View style={styles.row}>{row}</View> : null))}
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs },
  // The card clips the divider above the first row.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
