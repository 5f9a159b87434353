import { AccountDeletionStore } from './features/account/AccountDeletionStore';
import { SessionStore } from './features/auth/SessionStore';
import { DesignsStore } from './features/designs/DesignsStore';
import { renderDesignThumbnail } from './features/designs/thumbnails/renderDesignThumbnail';
import type { ThumbnailRenderer } from './features/designs/thumbnails/ThumbnailStore';
import { DraftThumbnailStore } from './features/editor/DraftThumbnailStore';
import { EditorStore } from './features/editor/EditorStore';
import { createGeneratorClient } from './features/editor/GeneratorClient';
import { ExportSettingsStore } from './features/export/ExportSettingsStore';
import { createFontLibrary } from './features/fonts/createFontLibrary';
import { FontStore } from './features/fonts/FontStore';
import { PrinterStore } from './features/printer/PrinterStore';
import { NetworkStore } from './services/NetworkStore';
import type { Services } from './services/Services';

export function createStores(services: Services) {
  const network = new NetworkStore(services.networkStatus);
  const fonts = new FontStore(() => createFontLibrary(services.fontFiles));
  const printer = new PrinterStore(services.keyValueStore);
  const session = new SessionStore(services);
  const exportSettings = new ExportSettingsStore();
  const renderThumbnail: ThumbnailRenderer = (params) => renderDesignThumbnail(params, fonts);
  const designs = new DesignsStore({
    ...services,
    session,
    renderThumbnail,
    getTime: () => Date.now(),
  });
  const editor = new EditorStore({
    ...services,
    generator: createGeneratorClient(fonts),
    session,
    designs,
    printer,
  });
  const draftThumbnails = new DraftThumbnailStore(editor.drafts, services.blobStore, renderThumbnail);
  const accountDeletion = new AccountDeletionStore({
    ...services,
    session,
    designs,
    clearFeatureData(userId) {
      editor.clear(userId);
      printer.reset();
      services.fileDelivery.clearCache();
    },
  });
  return {
    designs,
    editor,
    draftThumbnails,
    accountDeletion,
    network,
    fonts,
    printer,
    session,
    exportSettings,
  };
}

export type Stores = ReturnType<typeof createStores>;
