import { SessionStore } from './features/auth/SessionStore';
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
  return { network, fonts, printer, session, exportSettings };
}

export type Stores = ReturnType<typeof createStores>;
