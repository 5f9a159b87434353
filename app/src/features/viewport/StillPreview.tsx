import type { Model } from '@label-designer/generator/model/model';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ModelThumbnail } from '../thumbnail/ModelThumbnail';

interface StillPreviewProps {
  model: Model | null;
  description: string;
}

/** What the viewport shows on a device without 3D graphics. */
export function StillPreview({ model, description }: StillPreviewProps) {
  return (
    <View style={styles.preview}>
      {model && (
        <View accessible role="img" aria-label={description} style={styles.picture}>
          <ModelThumbnail model={model} hasBackground={false} style={styles.picture} />
        </View>
      )}
      <Text variant="captionStrong" align="center">
        3D preview unavailable on this device
      </Text>
      <Text variant="caption" align="center">
        Editing and exporting still work.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  picture: { flex: 1 },
});
