import type { DesignIssue } from '@label-designer/generator/design/issue';
import type { Model } from '@label-designer/generator/model/model';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStores } from '../../AppContext';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { RADIUS } from '../../ui/theme';
import type { EditorDocument } from '../editor/EditorDocument';
import { ModelThumbnail } from '../thumbnail/ModelThumbnail';
import { formatBoxSize } from '../viewport/formatSize';
import { EarlierExports } from './EarlierExports';
import { ExportEstimates } from './ExportEstimates';
import { ExportFooter } from './ExportFooter';
import { ExportOptionsForm } from './ExportOptionsForm';
import { prepareLabelSource } from './labelSource';
import { OneNozzlePreview } from './OneNozzlePreview';
import { PrintAdvice } from './PrintAdvice';
import { useExportStore, type PrepareDocumentSource } from './useExportStore';

/** What the sheet exports, and how it presents it. */
export interface ExportSubject {
  /** Must keep its identity between renders: a new function restarts the export. */
  prepareSource: PrepareDocumentSource;
  subtitle: string;
  /** The label that the picture and the advice show. */
  model: Model | null;
  warnings: DesignIssue[];
}

interface ExportSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The default is the label in the Editor. */
  subject?: ExportSubject;
}

/** Exports the design that is open in the Editor. The caller makes sure that the user is signed in. */
export const ExportSheet = observer(function ExportSheet({ isOpen, onClose, subject }: ExportSheetProps) {
  const { editor, exportSettings, session } = useStores();
  const editorDocument = editor.document;
  const store = useExportStore(editorDocument, isOpen, subject?.prepareSource ?? prepareLabelSource);
  const [isPreviewShown, setIsPreviewShown] = useState(false);
  if (isPreviewShown && !isOpen) setIsPreviewShown(false);

  // An expired session opens Sign-in, which the sheet would cover.
  const hasSessionEnded = isOpen && session.user === null;
  useEffect(() => {
    if (hasSessionEnded) onClose();
  }, [hasSessionEnded, onClose]);

  if (!editorDocument) return null;
  const { designId } = editorDocument;
  const { subtitle, model, warnings } = subject ?? describeLabel(editorDocument);

  function openPrinter() {
    onClose();
    router.push('/printer');
  }

  if (isPreviewShown && model) {
    return (
      <Sheet isOpen={store !== null} onClose={onClose} title="With one nozzle">
        <OneNozzlePreview model={model} />
        <Button label="Back to export" variant="secondary" onPress={() => setIsPreviewShown(false)} />
      </Sheet>
    );
  }

  return (
    <Sheet
      isOpen={store !== null}
      onClose={onClose}
      title="Export"
      subtitle={subtitle}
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
      {warnings.map(({ message }) => (
        <Notice key={message} kind="warning" title="Check before printing" message={message} />
      ))}
      <ExportEstimates {...store?.estimate} />
      {model && (
        <PrintAdvice
          model={model}
          onShowPreview={() => setIsPreviewShown(true)}
          onOpenPrinter={openPrinter}
        />
      )}
      {designId !== null && <EarlierExports designId={designId} />}
    </Sheet>
  );
});

function describeLabel({ name, preview: { model }, printCheck }: EditorDocument) {
  const subtitle = model ? `${name}\n${formatBoxSize(model.labelBox)}` : name;
  return { subtitle, model, warnings: printCheck.warnings ?? [] };
}

function hasInlay({ params, letters }: Model): boolean {
  return params.embossMode === 'engraved' && params.inlay && letters.length > 0;
}

const styles = StyleSheet.create({
  thumbnail: { width: 80, height: 64, borderRadius: RADIUS.sm },
});
