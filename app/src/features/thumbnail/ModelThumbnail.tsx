import type { Model } from '@label-designer/generator/model/model';
import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { runTaskInSlices } from '../../services/runTaskInSlices';
import { Thumbnail } from './Thumbnail';
import { toPngSource } from './toPngSource';

interface ModelThumbnailProps {
  model: Model;
  /** Without a background the picture is an illustration, and is rendered at a higher resolution. */
  hasBackground?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ILLUSTRATION_SIZE = { width: 480, height: 384 };

/** Renders `model` in the background and then shows it. */
export function ModelThumbnail({ model, hasBackground = true, style }: ModelThumbnailProps) {
  const [source, setSource] = useState<ImageSource | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    import('./renderThumbnail')
      .then(({ renderPng, renderThumbnail }) =>
        hasBackground ? renderThumbnail(model) : renderPng(model, ILLUSTRATION_SIZE),
      )
      .then((task) => runTaskInSlices(task, { signal }))
      .then((pngBytes) => setSource(toPngSource(pngBytes)))
      .catch((error: unknown) => {
        if (!signal.aborted) console.warn('renderThumbnail failed', error);
      });
    return () => controller.abort();
  }, [model, hasBackground]);

  return (
    <Thumbnail
      source={source}
      baseColor={hasBackground ? model.params.colors.base : undefined}
      style={style}
    />
  );
}
