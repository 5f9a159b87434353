import type { Model } from '@label-designer/generator/model/model';
import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { runTaskInSlices } from '../../services/runTaskInSlices';
import { toPngSource } from './toPngSource';

const ILLUSTRATION_SIZE = { width: 480, height: 384 };

/** Renders `model` in the background. Returns `null` until its first picture is ready. */
export function useModelThumbnail(model: Model, isSmall: boolean): ImageSource | null {
  const [source, setSource] = useState<ImageSource | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    import('./renderThumbnail')
      .then(({ renderPng, renderThumbnail }) =>
        isSmall ? renderThumbnail(model) : renderPng(model, ILLUSTRATION_SIZE),
      )
      .then((task) => runTaskInSlices(task, { signal }))
      .then((pngBytes) => setSource(toPngSource(pngBytes)))
      .catch((error: unknown) => {
        if (!signal.aborted) console.warn('renderThumbnail failed', error);
      });
    return () => controller.abort();
  }, [model, isSmall]);

  return source;
}
