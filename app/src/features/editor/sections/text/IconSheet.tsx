import { DEFAULT_FONT_ID } from '@label-designer/generator/text/fontCatalog';
import { ICON_GROUPS, searchIcons } from '@label-designer/generator/text/iconCatalog';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../../ui/Chip';
import { EmptyState } from '../../../../ui/EmptyState';
import { SearchField } from '../../../../ui/SearchField';
import { Sheet } from '../../../../ui/Sheet';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/Touchable';
import { TextSample } from '../../../fonts/TextSample';

const CELL_HEIGHT = 60;
/** Each icon is drawn from its outlines, so a one-letter search must not draw them all. */
const MAX_RESULT_COUNT = 36;

interface IconSheetProps {
  isOpen: boolean;
  onSelect: (emoji: string) => void;
  onClose: () => void;
}

export function IconSheet({ isOpen, onSelect, onClose }: IconSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Add an icon"
      subtitle="Emoji from your keyboard print too."
    >
      <IconPicker onSelect={onSelect} />
    </Sheet>
  );
}

function IconPicker({ onSelect }: Pick<IconSheetProps, 'onSelect'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const [selectedGroup, setSelectedGroup] = useState(ICON_GROUPS[0]);
  const isSearching = query.trim() !== '';
  const icons = isSearching
    ? searchIcons(query)
        .flatMap((group) => group.icons)
        .slice(0, MAX_RESULT_COUNT)
    : selectedGroup.icons;

  function selectGroup(group: typeof selectedGroup) {
    setQuery('');
    setSelectedGroup(group);
  }

  return (
    <View style={styles.picker}>
      <SearchField label="Search icons" value={query} onChangeText={setQuery} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.groupScrollView}
      >
        <View role="radiogroup" aria-label="Icon group" style={styles.groups}>
          {ICON_GROUPS.map((group) => (
            <Chip
              key={group.name}
              role="radio"
              label={group.name}
              isSelected={!isSearching && group === selectedGroup}
              onPress={() => selectGroup(group)}
            />
          ))}
        </View>
      </ScrollView>
      {icons.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title="No icon matches"
          message="Try another word, or type an emoji in your text."
        />
      ) : (
        <View style={styles.grid}>
          {icons.map(({ emoji, name }) => (
            <Touchable key={emoji} aria-label={name} onPress={() => onSelect(emoji)} style={styles.cell}>
              <View style={styles.face}>
                <TextSample
                  text={emoji}
                  fontId={DEFAULT_FONT_ID}
                  height={38}
                  color={colors.text}
                  align="center"
                />
              </View>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { gap: SPACING.sm },
  groupScrollView: { marginHorizontal: -20, flexGrow: 0 },
  groups: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: 20 },
  grid: {
    // Holds three rows even for one result, so that the sheet does not jump during a search.
    minHeight: 3 * CELL_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    marginHorizontal: -3,
  },
  cell: { width: '16.66%', height: CELL_HEIGHT, padding: 3 },
  face: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.field,
  },
}));
