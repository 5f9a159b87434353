import { MIME_TYPES, type FileDelivery } from '@label-designer/app/src/services/FileDelivery';

/** Safari reads the blob after the click returns, so its URL must stay valid for a while. */
const OBJECT_URL_LIFETIME_MS = 60_000;

export const browserFileDelivery: FileDelivery = {
  targets: ['download'],

  deliverFile({ name, extension, bytes }) {
    const url = URL.createObjectURL(new Blob([bytes.slice()], { type: MIME_TYPES[extension] }));
    const link = document.createElement('a');
    link.href = url;
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
    return Promise.resolve('delivered');
  },

  clearCache() {
    // A download leaves no copy in the app.
  },
};
