import { Redirect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useStores } from '../../AppContext';
import { EditorContext, type EditorContextValue } from './EditorContext';
import { EditorLayout } from './EditorLayout';
import { EditorViewStore } from './EditorViewStore';
import { QrFormStore } from './QrFormStore';

/** Shows the open document. If a link or a reload opens it with none, it resumes the newest draft. */
export const EditorScreen = observer(function EditorScreen() {
  const { editor } = useStores();
  const { document, link } = editor;
  const [isResuming, setIsResuming] = useState(document === null);

  useEffect(() => {
    if (!isResuming) return;
    const [newestDraft] = editor.drafts.visibleDrafts;
    if (newestDraft) editor.openDraft(newestDraft);
    setIsResuming(false);
  }, [editor, isResuming]);

  if (document && link) return <DocumentEditor key={document.id} document={document} link={link} />;
  return isResuming ? null : <Redirect href="/" />;
});

function DocumentEditor({ document, link }: Pick<EditorContextValue, 'document' | 'link'>) {
  const [contextValue] = useState(() => ({
    document,
    link,
    view: new EditorViewStore(),
    qrForm: new QrFormStore(document),
  }));
  return (
    <EditorContext value={contextValue}>
      <EditorLayout />
    </EditorContext>
  );
}
