import { useEffect, useState } from 'react';
import { useServices, useStores } from '../../AppContext';
import type { EditorDocument } from '../editor/EditorDocument';
import type { PrepareSource } from './exportSource';
import { ExportStore } from './ExportStore';

export type PrepareDocumentSource = (
  editorDocument: EditorDocument,
  signal: AbortSignal,
) => ReturnType<PrepareSource>;

/** Returns a new store for each opening of a sheet, and `null` while it is closed. `prepareSource` must keep its identity. */
export function useExportStore(
  editorDocument: EditorDocument | null,
  isOpen: boolean,
  prepareSource: PrepareDocumentSource,
): ExportStore | null {
  const { fileDelivery } = useServices();
  const { designs, exportSettings, printer } = useStores();
  const [store, setStore] = useState<ExportStore | null>(null);

  useEffect(() => {
    if (!isOpen || !editorDocument) return undefined;
    const { designId } = editorDocument;
    const uploads = designs.library?.exports;
    const openStore = new ExportStore({
      prepareSource: (signal) => prepareSource(editorDocument, signal),
      getOptions: () => ({
        format: exportSettings.format,
        unit: exportSettings.unit,
        printer: printer.printer,
      }),
      fileDelivery,
      queueUpload:
        designId !== null && uploads
          ? ({ name, extension, bytes }, format, triangles) =>
              uploads.queueUpload({ designId, format, extension, fileName: name, triangles, data: bytes })
          : null,
    });
    setStore(openStore);
    return () => {
      openStore.dispose();
      setStore(null);
    };
  }, [isOpen, editorDocument, prepareSource, designs, exportSettings, printer, fileDelivery]);

  return isOpen ? store : null;
}
