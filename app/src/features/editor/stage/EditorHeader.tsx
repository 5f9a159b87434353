import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../../AppContext';
import { goBack } from '../../../ui/goBack';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { useEditor } from '../EditorContext';
import { describeSaveStatus } from '../saving/describeSaveStatus';

export const HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

export const EditorHeader = observer(function EditorHeader() {
  const { editor } = useStores();
  const { document, link } = useEditor();
  const { history } = document;
  const saveStatus = describeSaveStatus({
    hasSavedDesign: document.designId !== null,
    syncState: link.syncState,
    hasUnsavedChanges: document.hasUnsavedChanges,
    hasDraftWriteFailed: editor.drafts.hasWriteFailed,
  });
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {document.name}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {saveStatus}
        </Text>
      </View>
      <IconButton icon={Undo2} label="Undo" disabled={!history.canUndo} onPress={() => history.undo()} />
      <IconButton icon={Redo2} label="Redo" disabled={!history.canRedo} onPress={() => history.redo()} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  titles: { flex: 1, paddingLeft: 2 },
});
