import type { Model } from '@label-designer/generator/model/model';
import type { StyleProp, ViewStyle } from 'react-native';
import { getTileTint } from './getTileTint';
import { Thumbnail } from './Thumbnail';
import { useModelThumbnail } from './useModelThumbnail';

interface ModelThumbnailProps {
  model: Model;
  /** Without a background the picture is an illustration, and is rendered at a higher resolution. */
  hasBackground?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders `model` in the background and then shows it. */
export function ModelThumbnail({ model, hasBackground = true, style }: ModelThumbnailProps) {
  const source = useModelThumbnail(model, hasBackground);
  return (
    <Thumbnail
      source={source}
      tint={hasBackground ? getTileTint(model.params.colors) : undefined}
      style={style}
    />
  );
}
