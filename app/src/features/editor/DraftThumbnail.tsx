import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStores } from '../../AppContext';
import { getTemplateThumbnail } from '../gallery/templateThumbnails';
import { getTileTint } from '../thumbnail/getTileTint';
import { Thumbnail, type ThumbnailSource } from '../thumbnail/Thumbnail';
import { toPngSource } from '../thumbnail/toPngSource';
import type { Draft } from './draft';

/** The draft's own model or, if it builds none, its template. Nothing is rendered while the Editor is open. */
export function DraftThumbnail({ draft, style }: { draft: Draft; style: StyleProp<ViewStyle> }) {
  const { draftThumbnails } = useStores();
  const [source, setSource] = useState<ThumbnailSource>(null);

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      void draftThumbnails.loadThumbnail(draft, controller.signal).then((png) => {
        if (controller.signal.aborted) return;
        setSource(png ? toPngSource(png) : getTemplateThumbnail(draft.content.templateId));
      });
      return () => controller.abort();
    }, [draftThumbnails, draft]),
  );

  return <Thumbnail source={source} tint={getTileTint(draft.content.params.colors)} style={style} />;
}
