import { useEffect, useEffectEvent, useState } from 'react';
import { useServices, useStores } from '../../AppContext';
import type { EditorDocument } from '../editor/EditorDocument';
import type { PrepareSource } from './exportSource';
import { ExportStore } from './ExportStore';

type PrepareDocumentSource = (
  editorDocument: EditorDocument,
  signal: AbortSignal,
) => ReturnType<PrepareSource>;

/** Returns a new store for each opening of a sheet, and `null` while it is closed. */
export function useExportStore(
  editorDocument: EditorDocument | null,
  isOpen: boolean,
  prepareSource: PrepareDocumentSource,
): ExportStore | null {
  const { fileDelivery } = useServices();
  const { designs, exportSettings, printer } = useStores();
  const [store, setStore] = useState<ExportStore | null>(null);

  const createStore = useEffectEvent((openDocument: EditorDocument) => {
    const { designId } = openDocument;
    const uploads = designs.library?.exports;
    return new ExportStore({
      prepareSource: (signal) => prepareSource(openDocument, signal),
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
  });

  useEffect(() => {
    if (!isOpen || !editorDocument) return undefined;
    const openStore = createStore(editorDocument);
    setStore(openStore);
    return () => {
      openStore.dispose();
      setStore(null);
    };
  }, [isOpen, editorDocument]);

  return isOpen ? store : null;
}
