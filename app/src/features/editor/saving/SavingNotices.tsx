import { observer } from 'mobx-react-lite';
import { useStores } from '../../../AppContext';
import { Notice } from '../../../ui/Notice';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { ConflictNotices } from '../../designs/components/ConflictNotices';
import { useEditor } from '../EditorContext';
import type { RemoteChange } from '../SavedDesignLink';

const REMOTE_CHANGE_NOTICES = {
  updated: {
    kind: 'info',
    title: 'Updated from another device',
    message: 'This is the newest version. Undo brings back the one you had.',
  },
  conflict: {
    kind: 'warning',
    title: 'Also changed on another device',
    message: 'Your changes are still here. When you save, the other version is kept as a copy.',
  },
  deleted: {
    kind: 'warning',
    title: 'Deleted from My Designs',
    message: 'Save it again if you want to keep it.',
  },
} as const satisfies Record<RemoteChange, object>;

/** Tells the user what happened to the stored copies of the document. */
export const SavingNotices = observer(function SavingNotices() {
  const { editor } = useStores();
  const { document, link } = useEditor();
  const remoteChangeNotice = link.remoteChange && REMOTE_CHANGE_NOTICES[link.remoteChange];
  useAnnouncement(remoteChangeNotice?.title);
  return (
    <>
      {editor.drafts.hasWriteFailed && document.hasUnsavedChanges && (
        <Notice
          kind="error"
          title="Your draft can’t be kept"
          message="This device may be out of space. Free some before you close the app."
        />
      )}
      {remoteChangeNotice && (
        <Notice
          {...remoteChangeNotice}
          action={{ label: 'Got it', onPress: () => link.dismissRemoteChange() }}
        />
      )}
      {document.designId !== null && <ConflictNotices designId={document.designId} />}
    </>
  );
});
