import { useEffect, useState } from 'react';
import { useServices, useStores } from '../../AppContext';
import type { EditorDocument } from '../editor/EditorDocument';
import { ExportStore } from './ExportStore';

/** Returns a new store for each opening of the sheet, and `null` while it is closed. */
export function useExportStore(editorDocument: EditorDocument | null, isOpen: boolean): ExportStore | null {
  const { fileDelivery } = useServices();
  const { designs, exportSettings, printer } = useStores();
  const [store, setStore] = useState<ExportStore | null>(null);

  useEffect(() => {
    if (!isOpen || !editorDocument) return undefined;
    const { designId, name, params, preview } = editorDocument;
    const uploads = designs.library?.exports;
    const openStore = new ExportStore({
      title: designId !== null || params.text.trim() === '' ? name : params.text,
      buildModel: () => preview.getCurrentResult(),
      getOptions: () => ({
        format: exportSettings.format,
        unit: exportSettings.unit,
        printer: printer.printer,
      }),
      fileDelivery,
      queueUpload:
        designId !== null && uploads
          ? ({ name: fileName, extension, bytes }, format, triangles) =>
              uploads.queueUpload({ designId, format, extension, fileName, triangles, data: bytes })
          : null,
    });
    setStore(openStore);
    return () => {
      openStore.dispose();
      setStore(null);
    };
  }, [isOpen, editorDocument, designs, exportSettings, printer, fileDelivery]);

  return isOpen ? store : null;
}
