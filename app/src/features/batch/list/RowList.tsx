import type { BatchList } from '@label-designer/generator/batch/batchList';
import { insertRow, removeRows, setCell } from '@label-designer/generator/batch/editBatchList';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { FlatList, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Button } from '../../../ui/Button';
import { createThemedStyles, RADIUS, SPACING } from '../../../ui/theme';
import { useToast } from '../../../ui/Toast';
import type { EditorDocument } from '../../editor/EditorDocument';
import { listRowFields } from './columnLabels';
import { ListHeader } from './ListHeader';
import type { ListStore } from './ListStore';
import { RowEditor, type RowActions } from './RowEditor';

interface RowListProps {
  document: EditorDocument;
  list: BatchList;
  store: ListStore;
}

/** Room under a focused cell for its row's error and the screen's footer. */
const KEYBOARD_CLEARANCE = 160;

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />;
}

/** The actions read the list when they run, so they stay the same between renders and rows can be memoised. */
function useRowActions(document: EditorDocument, store: ListStore): RowActions {
  const showToast = useToast();
  return useMemo(() => {
    const editList = (edit: (list: BatchList) => BatchList) =>
      document.setBatchList(document.batchList && edit(document.batchList));
    return {
      setCell(rowIndex, columnIndex, value) {
        store.setActiveRow(rowIndex);
        editList((list) => setCell(list, rowIndex, columnIndex, value));
      },
      removeRow(rowIndex) {
        const { cells } = store.rows[rowIndex];
        const undo = () => editList((list) => insertRow(list, rowIndex, cells));
        store.setActiveRow(null);
        editList((list) => removeRows(list, [rowIndex]));
        showToast(`Row ${rowIndex + 1} removed`, { kind: 'info', action: { label: 'Undo', onPress: undo } });
      },
      applyFix: (fix) => document.update(fix.patch),
    };
  }, [document, store, showToast]);
}

export const RowList = observer(function RowList({ document, list, store }: RowListProps) {
  const styles = useStyles();
  const actions = useRowActions(document, store);
  const [addedRowIndex, setAddedRowIndex] = useState<number | null>(null);
  const { embossMode } = document.params;
  const fields = useMemo(() => listRowFields(list.columnRoles, embossMode), [list.columnRoles, embossMode]);

  function addRow() {
    const rowIndex = store.rows.length;
    setAddedRowIndex(rowIndex);
    store.setActiveRow(rowIndex);
    document.setBatchList(insertRow(list, rowIndex));
  }

  return (
    <FlatList
      data={store.visibleRows}
      keyExtractor={(row) => String(row.index)}
      renderItem={({ item, index }) => (
        <RowEditor
          {...item}
          fields={fields}
          actions={actions}
          isFirst={index === 0}
          isNew={item.index === addedRowIndex && item.cells.every((cell) => cell === '')}
        />
      )}
      ListHeaderComponent={<ListHeader document={document} list={list} store={store} />}
      ListFooterComponent={
        <View style={[styles.footer, store.visibleRows.length === 0 && styles.onlyFooter]}>
          <Button variant="plain" icon={Plus} label="Add a row" onPress={addRow} />
        </View>
      }
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      // Clipping a focused input closes the keyboard on Android.
      removeClippedSubviews={false}
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  onlyFooter: { borderTopWidth: 0, borderRadius: RADIUS.lg },
}));
