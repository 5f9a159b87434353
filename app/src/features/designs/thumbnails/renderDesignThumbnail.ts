import type { DesignParams } from '@label-designer/generator/design/params';
import { runTaskInSlices } from '../../../services/runTaskInSlices';
import type { FontStore } from '../../fonts/FontStore';

/** Loads the generator on first use, so that My Designs opens without it. */
export async function renderDesignThumbnail(
  params: DesignParams,
  fonts: Pick<FontStore, 'loadLibrary'>,
): Promise<Uint8Array | null> {
  const [{ buildModel }, { renderThumbnail }, fontLibrary] = await Promise.all([
    import('@label-designer/generator/model/buildModel'),
    import('../../thumbnail/renderThumbnail'),
    fonts.loadLibrary(params.text, params.fontId),
  ]);
  const result = await runTaskInSlices(buildModel(params, fontLibrary));
  return result.ok ? runTaskInSlices(renderThumbnail(result.model)) : null;
}
