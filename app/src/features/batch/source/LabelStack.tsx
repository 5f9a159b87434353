import type { Model } from '@label-designer/generator/model/model';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../thumbnail/Thumbnail';
import { useModelThumbnail } from '../../thumbnail/useModelThumbnail';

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
      {model && <Copies model={model} />}
    </View>
  );
}

function Copies({ model }: { model: Model }) {
  const source = useModelThumbnail(model, false);
  return COPY_STYLES.map((copyStyle, index) => (
    <Thumbnail key={index} source={source} style={[styles.copy, copyStyle]} />
  ));
}

const styles = StyleSheet.create({
  stage: { height: 156, alignItems: 'center', justifyContent: 'center' },
  copy: { position: 'absolute', width: 180, height: 144 },
});
