import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import type { ExportEstimate } from './exportSource';
import { formatFileSize, formatWeight } from './formatQuantities';

/** A figure that is not known yet shows as a dash. */
export function ExportEstimates({ triangleCount, sizeBytes, weightGrams }: Partial<ExportEstimate>) {
  const styles = useStyles();
  const figures = [
    { caption: 'triangles', value: triangleCount?.toLocaleString('en-GB') },
    { caption: 'file size', value: sizeBytes === undefined ? undefined : formatFileSize(sizeBytes) },
    { caption: 'of PLA, at most', value: weightGrams === undefined ? undefined : formatWeight(weightGrams) },
  ];
  return (
    <View style={styles.panel}>
      {figures.map(({ caption, value }) => (
        <View key={caption} accessible style={styles.figure}>
          <Text variant="headline" color={value ? 'text' : 'secondary'} align="center">
            {value ?? '–'}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
    backgroundColor: colors.field,
  },
  figure: { flexGrow: 1, flexShrink: 1 },
}));
