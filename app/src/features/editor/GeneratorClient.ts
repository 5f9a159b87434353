import { runTaskInSlices } from '../../services/runTaskInSlices';
import type { FontStore } from '../fonts/FontStore';
import type { BuildFunction } from './PreviewStore';
import type { CheckFunction } from './PrintCheckStore';

export interface GeneratorClient {
  buildDesign: BuildFunction;
  checkModel: CheckFunction;
}

/** Imports the generator on first use, so that the Gallery opens without evaluating it. */
export function createGeneratorClient(fonts: Pick<FontStore, 'loadLibrary'>): GeneratorClient {
  return {
    async buildDesign(params, signal) {
      const [{ buildModel }, fontLibrary] = await Promise.all([
        import('@label-designer/generator/model/buildModel'),
        fonts.loadLibrary(params.text, params.fontId),
      ]);
      return runTaskInSlices(buildModel(params, fontLibrary), { signal });
    },

    async checkModel(model, printer, signal) {
      const [{ checkPrint }, fontLibrary] = await Promise.all([
        import('@label-designer/generator/print/checkPrint'),
        fonts.loadLibrary(model.params.text, model.params.fontId),
      ]);
      return runTaskInSlices(checkPrint(model, printer, fontLibrary), { signal });
    },
  };
}
