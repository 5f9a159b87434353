import {
  CATEGORY_NAMES,
  type Template,
  type TemplateCategory,
} from '@label-designer/generator/design/template';
import { searchTemplates } from '@label-designer/generator/design/templates';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { FlatList, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStores } from '../../AppContext';
import { EmptyState } from '../../ui/EmptyState';
import { formatCount } from '../../ui/formatCount';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SPACING } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { DraftStrip } from '../editor/DraftStrip';
import { CategoryFilter } from './CategoryFilter';
import { TemplateCard } from './TemplateCard';

const MAX_GALLERY_WIDTH = 1120;
const PREFERRED_CARD_WIDTH = 200;
const MIN_COLUMN_COUNT = 2;
const CARD_GAP = SPACING.md;

function useGridLayout() {
  const gridWidth = Math.min(useWindowDimensions().width, MAX_GALLERY_WIDTH) - 2 * SPACING.lg;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.round(gridWidth / PREFERRED_CARD_WIDTH));
  return { columnCount, cardWidth: (gridWidth - (columnCount - 1) * CARD_GAP) / columnCount };
}

export function GalleryScreen() {
  const { editor } = useStores();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<TemplateCategory | null>(null);
  const { columnCount, cardWidth } = useGridLayout();
  const templates = searchTemplates(query, category);
  const isFiltered = query.trim() !== '' || category !== null;
  useAnnouncement(isFiltered ? formatCount(templates.length, 'design') : undefined);

  function openTemplate(template: Template) {
    Keyboard.dismiss();
    editor.openTemplate(template.id);
    router.navigate('/editor');
  }

  function clearFilters() {
    setQuery('');
    setCategory(null);
  }

  const hasMatchInOtherCategory = templates.length === 0 && searchTemplates(query, null).length > 0;
  const noMatchState =
    category && hasMatchInOtherCategory ? (
      <EmptyState
        icon={SearchX}
        title={`No match in ${CATEGORY_NAMES[category]}`}
        message="Another category has what you are looking for."
        action={{ label: 'Search all categories', onPress: () => setCategory(null) }}
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title="No designs match"
        message="Try another word, or start from any design and make it your own."
        action={{ label: 'Show all designs', onPress: clearFilters }}
      />
    );

  return (
    <Screen title="Gallery" isScrollable={false} maxWidth={MAX_GALLERY_WIDTH}>
      <View style={styles.search}>
        <SearchField label="Search designs" value={query} onChangeText={setQuery} />
      </View>
      <CategoryFilter category={category} onChange={setCategory} />
      <FlatList
        // A new list starts at its top, and FlatList cannot change its column count in place.
        key={`${columnCount}-${category}`}
        data={templates}
        numColumns={columnCount}
        initialNumToRender={templates.length}
        renderItem={({ item }) => (
          <TemplateCard template={item} width={cardWidth} onPress={() => openTemplate(item)} />
        )}
        ListHeaderComponent={isFiltered ? null : DraftStrip}
        ListEmptyComponent={noMatchState}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg },
  grid: { flexGrow: 1, paddingTop: 2, paddingBottom: SPACING.md },
  row: { gap: CARD_GAP, paddingHorizontal: SPACING.lg, paddingBottom: CARD_GAP },
});
