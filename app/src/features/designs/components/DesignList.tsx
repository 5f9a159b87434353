import { observer } from 'mobx-react-lite';
import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SearchField } from '../../../ui/SearchField';
import { SPACING, useTheme } from '../../../ui/theme';
import type { DesignLibrary } from '../DesignLibrary';
import { searchRecords } from '../searchRecords';
import { ConflictNotices } from './ConflictNotices';
import { DesignListPlaceholder } from './DesignListPlaceholder';
import { DesignRow } from './DesignRow';
import { DesignSheets } from './DesignSheets';
import { SyncNotice } from './SyncNotice';
import { useCurrentTime } from './useCurrentTime';
import { useDesignCommands } from './useDesignCommands';

/** The rows of this many screen heights stay mounted, centred on the visible ones. */
const WINDOW_SIZE = 5;

export const DesignList = observer(function DesignList({ library }: { library: DesignLibrary }) {
  const { colors } = useTheme();
  const currentTime = useCurrentTime();
  const { runCommand, openSheet, closeSheet } = useDesignCommands(library);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const swipedRow = useRef<SwipeableMethods | null>(null);

  const setSwipedRow = useCallback((row: SwipeableMethods | null) => {
    if (swipedRow.current !== row) swipedRow.current?.close();
    swipedRow.current = row;
  }, []);

  async function refreshDesigns() {
    setIsRefreshing(true);
    await library.sync.requestSync();
    setIsRefreshing(false);
  }

  return (
    <>
      {library.records.length > 0 && (
        <View style={styles.search}>
          <SearchField label="Search my designs" value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlatList
        testID="design-list"
        data={searchRecords(library.records, deferredQuery)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DesignRow
            library={library}
            record={item}
            currentTime={currentTime}
            onCommand={runCommand}
            onSwipe={setSwipedRow}
          />
        )}
        ListHeaderComponent={
          <>
            <SyncNotice library={library} style={styles.notice} />
            <ConflictNotices style={styles.notice} />
          </>
        }
        ListEmptyComponent={
          <DesignListPlaceholder library={library} query={deferredQuery} onClearQuery={() => setQuery('')} />
        }
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refreshDesigns()}
            tintColor={colors.secondaryText}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
        windowSize={WINDOW_SIZE}
        onScrollBeginDrag={() => setSwipedRow(null)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={styles.content}
      />
      <DesignSheets library={library} openSheet={openSheet} onCommand={runCommand} onClose={closeSheet} />
    </>
  );
});

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  notice: { marginBottom: SPACING.md },
});
