import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { observer } from 'mobx-react-lite';
import { type ComponentProps, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../ui/Button';
import { playHaptic } from '../../../ui/haptics';
import { useToast } from '../../../ui/Toast';
import { useRequireSignIn } from '../../auth/useRequireSignIn';
import { normalizeName } from '../../designs/design/designName';
import { useEditor } from '../EditorContext';
import { NameSheet } from './NameSheet';

/** Saves the document. The first save asks for its name. */
export const SaveButton = observer(function SaveButton(
  props: Pick<ComponentProps<typeof Button>, 'size' | 'style'>,
) {
  const { document, link } = useEditor();
  const requireSignIn = useRequireSignIn();
  const showToast = useToast();
  const [suggestedName, setSuggestedName] = useState<string | null>(null);
  const isSaved = document.designId !== null && !document.hasUnsavedChanges;

  /** Returns the message of the failure, or `null`. */
  function saveDocument(name?: string): string | null {
    const result = link.save(name);
    playHaptic(result.ok ? 'success' : 'error');
    if (!result.ok) return result.message;
    setSuggestedName(null);
    showToast(result.notice ?? 'Saved to My Designs', { kind: result.notice ? 'info' : 'success' });
    return null;
  }

  function startSave() {
    if (document.designId === null) {
      setSuggestedName(normalizeName(document.params.text) || document.name);
      return;
    }
    const failureMessage = saveDocument();
    if (failureMessage) showToast(failureMessage, { kind: 'error' });
  }

  return (
    <>
      <Button
        {...props}
        label="Save"
        icon={isSaved ? BookmarkCheck : Bookmark}
        variant="secondary"
        onPress={() => {
          Keyboard.dismiss();
          requireSignIn('save', startSave);
        }}
      />
      <NameSheet suggestedName={suggestedName} onSave={saveDocument} onClose={() => setSuggestedName(null)} />
    </>
  );
});
