import type { Model } from '@label-designer/generator/model/model';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStores } from '../../AppContext';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { RADIUS } from '../../ui/theme';
import { ModelThumbnail } from '../thumbnail/ModelThumbnail';
import { formatBoxSize } from '../viewport/formatSize';
import { EarlierExports } from './EarlierExports';
import { ExportEstimates } from './ExportEstimates';
import { ExportFooter } from './ExportFooter';
import { ExportOptionsForm } from './ExportOptionsForm';
import { prepareLabelSource } from './labelSource';
import { PrintAdvice } from './PrintAdvice';
import { useExportStore } from './useExportStore';

interface ExportSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Exports the design that is open in the Editor. The caller makes sure that the user is signed in. */
export const ExportSheet = observer(function ExportSheet({ isOpen, onClose }: ExportSheetProps) {
  const { editor, exportSettings, session } = useStores();
  const editorDocument = editor.document;
  const store = useExportStore(editorDocument, isOpen, prepareLabelSource);

  // An expired session opens Sign-in, which the sheet would cover.
  const hasSessionEnded = isOpen && session.user === null;
  useEffect(() => {
    if (hasSessionEnded) onClose();
  }, [hasSessionEnded, onClose]);

  if (!editorDocument) return null;
  const { designId, name, preview, printCheck } = editorDocument;
  const { model } = preview;

  function openPrinter() {
    onClose();
    router.push('/printer');
  }

  return (
    <Sheet
      isOpen={store !== null}
      onClose={onClose}
      title="Export"
      subtitle={model ? `${name} · ${formatBoxSize(model.labelBox)}` : name}
      leading={model && <ModelThumbnail model={model} style={styles.thumbnail} />}
      footer={store && <ExportFooter store={store} designId={designId} />}
    >
      <ExportOptionsForm />
      {exportSettings.format === 'stl' && model && hasInlay(model) && (
        <Notice
          kind="warning"
          title="The text will not show in STL"
          message="It is a flush inlay, so only its colour sets it apart. Choose 3MF to keep it."
        />
      )}
      {printCheck.warnings?.map(({ message }) => (
        <Notice key={message} kind="warning" title="Check before printing" message={message} />
      ))}
      <ExportEstimates {...store?.estimate} />
      {model && <PrintAdvice model={model} onOpenPrinter={openPrinter} />}
      {designId !== null && <EarlierExports designId={designId} />}
    </Sheet>
  );
});

function hasInlay({ params, letters }: Model): boolean {
  return params.embossMode === 'engraved' && params.inlay && letters.length > 0;
}

const styles = StyleSheet.create({
  thumbnail: { width: 80, height: 64, borderRadius: RADIUS.sm },
});
