import { observer } from 'mobx-react-lite';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { playHaptic } from '../../../ui/haptics';
import { Sheet } from '../../../ui/Sheet';
import { useToast } from '../../../ui/Toast';
import type { DesignLibrary } from '../DesignLibrary';
import type { RowCommand } from './designActions';
import { DesignMenu } from './DesignMenu';
import { RecordPicture } from './RecordPicture';
import { RenameForm } from './RenameForm';
import type { OpenSheet } from './useDesignCommands';

interface DesignSheetsProps {
  library: DesignLibrary;
  openSheet: OpenSheet | null;
  onCommand: (command: RowCommand, designId: string) => void;
  onClose: () => void;
}

/** The menu, the rename form and the deletion prompt. Each closes if sync removes its design. */
export const DesignSheets = observer(function DesignSheets({
  library,
  openSheet,
  onCommand,
  onClose,
}: DesignSheetsProps) {
  const showToast = useToast();
  const record = openSheet && library.records.find(({ id }) => id === openSheet.designId);
  const openKind = record ? openSheet.kind : null;

  function deleteDesign() {
    if (!record) return;
    const result = library.deleteDesign(record.id);
    onClose();
    playHaptic(result.ok ? 'success' : 'error');
    if (result.ok) showToast('Design deleted');
    else showToast(result.message, { kind: 'error' });
  }

  return (
    <>
      <Sheet
        isOpen={openKind === 'showMenu'}
        onClose={onClose}
        title={record?.name ?? ''}
        leading={record && <RecordPicture parseResult={library.repository.parseBody(record)} />}
      >
        {record && <DesignMenu library={library} record={record} onCommand={onCommand} />}
      </Sheet>
      <Sheet isOpen={openKind === 'rename'} onClose={onClose} title="Rename design">
        {record && <RenameForm library={library} record={record} onRenamed={onClose} />}
      </Sheet>
      <ConfirmSheet
        isOpen={openKind === 'delete'}
        title={`Delete “${record?.name ?? ''}”?`}
        message="The design and its exported files will be removed from your account and all your devices. This can’t be undone."
        confirmLabel="Delete design"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={deleteDesign}
        onCancel={onClose}
      />
    </>
  );
});
