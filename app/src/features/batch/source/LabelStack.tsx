import type { Model } from '@label-designer/generator/model/model';
import { StyleSheet, View } from 'react-native';
import { ModelThumbnail } from '../../thumbnail/ModelThumbnail';

/** From back to front. */
const COPY_STYLES = [
  { opacity: 0.3, transform: [{ translateX: 52 }, { translateY: -28 }, { scale: 0.84 }] },
  { opacity: 0.6, transform: [{ translateX: 6 }, { translateY: -6 }, { scale: 0.92 }] },
  { transform: [{ translateX: -44 }, { translateY: 18 }] },
];

/** An illustration: the user's design, repeated. */
export function LabelStack({ model }: { model: Model | null }) {
  return (
    <View aria-hidden style={styles.stage}>
      {model &&
        COPY_STYLES.map((copyStyle, index) => (
          <ModelThumbnail key={index} model={model} hasBackground={false} style={[styles.copy, copyStyle]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { height: 156, alignItems: 'center', justifyContent: 'center' },
  copy: { position: 'absolute', width: 180, height: 144 },
});
