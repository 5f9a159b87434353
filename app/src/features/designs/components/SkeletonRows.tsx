import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../../ui/theme';
import { ROW_GAP, THUMBNAIL_STYLE } from './rowLayout';

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4, 0.2];

export function SkeletonRows() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading your designs" style={styles.rows}>
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          <View style={[THUMBNAIL_STYLE, styles.fill]} />
          <View style={styles.lines}>
            <View style={[styles.fill, styles.nameLine]} />
            <View style={[styles.fill, styles.dateLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rows: { gap: ROW_GAP },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  fill: { backgroundColor: colors.field },
  lines: { flex: 1, gap: SPACING.sm },
  nameLine: { width: '55%', height: 14, borderRadius: RADIUS.full },
  dateLine: { width: '32%', height: 10, borderRadius: RADIUS.full },
}));
