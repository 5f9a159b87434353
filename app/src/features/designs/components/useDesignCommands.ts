import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStores } from '../../../AppContext';
import { playHaptic } from '../../../ui/haptics';
import { useToast } from '../../../ui/Toast';
import type { DesignLibrary } from '../DesignLibrary';
import type { RowCommand } from './designActions';

export interface OpenSheet {
  kind: 'showMenu' | 'rename' | 'delete';
  designId: string;
}

/** Carries out the commands of the rows and of the menu, and tracks the sheet that one has opened. */
export function useDesignCommands(library: DesignLibrary) {
  const { editor } = useStores();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  const runCommand = useCallback(
    (command: RowCommand, designId: string) => {
      if (command === 'open') {
        const design = library.getDesign(designId);
        if (!design) return setOpenSheet({ kind: 'showMenu', designId });
        editor.openDesign(design);
        router.push('/editor');
      } else if (command === 'duplicate') {
        setOpenSheet(null);
        const result = library.duplicateDesign(designId);
        if (!result.ok) return showToast(result.message, { kind: 'error' });
        playHaptic('success');
        showToast(`Duplicated as “${result.design.name}”`);
      } else {
        setOpenSheet({ kind: command, designId });
      }
    },
    [editor, library, showToast],
  );

  return { runCommand, openSheet, closeSheet: () => setOpenSheet(null) };
}
