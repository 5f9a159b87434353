import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStores } from '../../../AppContext';
import { getTileTint } from '../../thumbnail/getTileTint';
import { Thumbnail } from '../../thumbnail/Thumbnail';
import { toPngSource } from '../../thumbnail/toPngSource';
import type { Design } from '../design/design';

interface DesignThumbnailProps {
  design: Design;
  style: StyleProp<ViewStyle>;
}

export const DesignThumbnail = observer(function DesignThumbnail({ design, style }: DesignThumbnailProps) {
  const { library } = useStores().designs;
  const [png, setPng] = useState<Uint8Array | null>(null);

  useEffect(() => {
    if (!library) return undefined;
    const controller = new AbortController();
    const isOnServer = library.getSyncState(design.id) === 'synced';
    void library.thumbnails.loadThumbnail(design, isOnServer, controller.signal).then((loadedPng) => {
      if (!controller.signal.aborted) setPng(loadedPng);
    });
    return () => controller.abort();
  }, [library, design]);

  const source = useMemo(() => png && toPngSource(png), [png]);
  return <Thumbnail source={source} tint={getTileTint(design.params.colors)} style={style} />;
});
