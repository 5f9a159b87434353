import type { BatchList } from '@label-designer/generator/batch/batchList';
import { removeRows, restoreSkippedRows } from '@label-designer/generator/batch/editBatchList';
import { TOO_MANY_LABELS_MESSAGE } from '@label-designer/generator/batch/ListError';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { formatCount } from '../../../ui/formatCount';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { useToast } from '../../../ui/Toast';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import type { EditorDocument } from '../../editor/EditorDocument';
import type { ListStore } from './ListStore';
import { SummaryCard } from './SummaryCard';

interface ListHeaderProps {
  document: EditorDocument;
  list: BatchList;
  store: ListStore;
}

/** Everything above the rows: the batch's settings, its notices and the filters. */
export const ListHeader = observer(function ListHeader({ document, list, store }: ListHeaderProps) {
  const showToast = useToast();
  const duplicateIndices = store.duplicateRows.map((row) => row.index);

  function removeDuplicates() {
    document.setBatchList(removeRows(list, duplicateIndices));
    store.setFilter('all');
    showToast(`${formatCount(duplicateIndices.length, 'duplicate')} removed`, {
      action: { label: 'Undo', onPress: () => document.setBatchList(list) },
    });
  }

  return (
    <View style={styles.header}>
      <SummaryCard document={document} list={list} store={store} />
      {store.isOverLimit && <Notice kind="error" title="Too many labels" message={TOO_MANY_LABELS_MESSAGE} />}
      {store.hasCheckFailed && (
        <Notice
          kind="error"
          title="The rows could not be checked"
          action={{ label: 'Try again', onPress: () => store.retryCheck() }}
        />
      )}
      {list.skippedRows.length > 0 && (
        <Notice
          kind="info"
          title="Left out as a title or a total"
          message={list.skippedRows.map((cells) => `“${cells.join(' ')}”`).join(', ')}
          action={{
            label: 'Add to the list',
            onPress: () => document.setBatchList(restoreSkippedRows(list)),
          }}
        />
      )}
      <RowFilters store={store} hasHeader={list.hasHeader} />
      {store.filter === 'duplicates' && duplicateIndices.length > 0 && (
        <Notice
          kind="warning"
          title="These repeat an earlier row"
          message="They are printed unless you remove them."
          action={{ label: 'Remove duplicates', onPress: removeDuplicates }}
        />
      )}
    </View>
  );
});

const RowFilters = observer(function RowFilters({
  store,
  hasHeader,
}: {
  store: ListStore;
  hasHeader: boolean;
}) {
  const errorCount = store.errorRows.length;
  const duplicateCount = store.duplicateRows.length;
  useAnnouncement(errorCount > 0 ? `${formatCount(errorCount, 'row')} to fix` : undefined);

  const options = [
    { filter: 'errors', count: errorCount, label: `${errorCount} to fix`, icon: CircleAlert, tone: 'red' },
    {
      filter: 'duplicates',
      count: duplicateCount,
      label: formatCount(duplicateCount, 'duplicate'),
      icon: Copy,
      tone: 'amber',
    },
  ] as const;
  const shownOptions = options.filter(({ filter, count }) => count > 0 || store.filter === filter);
  if (shownOptions.length === 0) {
    return (
      <View style={styles.filters}>
        <Text variant="captionStrong" color="secondary" style={styles.caption}>
          {`${formatCount(store.rows.length, 'row')}${hasHeader ? ' below a header' : ''} · tap one to edit it`}
        </Text>
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label="Rows to show" style={styles.filters}>
      <Chip
        role="radio"
        label={formatCount(store.rows.length, 'row')}
        isSelected={store.filter === 'all'}
        onPress={() => store.setFilter('all')}
      />
      {shownOptions.map(({ filter, label, icon, tone }) => (
        <Chip
          key={filter}
          role="radio"
          label={label}
          icon={icon}
          tone={tone}
          isSelected={store.filter === filter}
          onPress={() => store.setFilter(filter)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  // The same height with chips and without, so that the rows do not move while one is edited.
  filters: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  caption: { paddingHorizontal: SPACING.xs },
});
