import { LABEL_FONTS, type LabelFont } from '@label-designer/generator/text/fontCatalog';
import List from 'lucide-react-native/icons/list';
import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import { FlatList, Keyboard, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../../ui/IconButton';
import { createThemedStyles, SPACING } from '../../../../ui/theme';
import { TextSample } from '../../../fonts/TextSample';
import { Tile, TILE_GAP, TILE_PICTURE_HEIGHT } from '../../controls/Tile';
import { useDocumentValue, useEditor, useParam } from '../../EditorContext';
import { FontSheet } from './FontSheet';
import { getTileText } from './getTileText';

const TILE_WIDTH = 80;
const EMPTY_TEXT_SAMPLE = 'Abc';

/** The list is virtualised because each tile that it renders loads a font. */
export const FontPicker = observer(function FontPicker() {
  const styles = useStyles();
  const { document } = useEditor();
  const fontId = useParam('fontId');
  // The previewed text, unlike the typed one, does not change with each keystroke.
  const sampleText = useDocumentValue(
    ({ preview, params }) => (preview.model?.params ?? params).text.trim() || EMPTY_TEXT_SAMPLE,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const list = useRef<FlatList<LabelFont>>(null);
  const hasUserScrolled = useRef(false);
  const tileWidth = TILE_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const itemLength = tileWidth + TILE_GAP;
  const tileText = getTileText(sampleText);

  function scrollToFont(id: string) {
    const index = LABEL_FONTS.findIndex((font) => font.id === id);
    list.current?.scrollToOffset({ offset: Math.max(0, index - 1) * itemLength, animated: false });
  }

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectFromSheet(id: string) {
    document.update({ fontId: id });
    scrollToFont(id);
    setIsSheetOpen(false);
  }

  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label="Font" style={styles.group}>
        <FlatList
          ref={list}
          horizontal
          data={LABEL_FONTS}
          initialNumToRender={1}
          maxToRenderPerBatch={4}
          windowSize={2}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          getItemLayout={(_, index) => ({ index, length: itemLength, offset: index * itemLength })}
          onContentSizeChange={() => {
            if (!hasUserScrolled.current) scrollToFont(fontId);
          }}
          onScrollBeginDrag={() => (hasUserScrolled.current = true)}
          contentContainerStyle={styles.content}
          renderItem={({ item: font }) => (
            <View style={{ width: itemLength }}>
              <Tile
                label={font.name}
                width={tileWidth}
                isSelected={font.id === fontId}
                renderPicture={(color) => (
                  <TextSample
                    text={tileText}
                    fontId={font.id}
                    height={TILE_PICTURE_HEIGHT}
                    color={color}
                    align="center"
                  />
                )}
                onSelect={() => document.update({ fontId: font.id })}
              />
            </View>
          )}
        />
      </View>
      <IconButton icon={List} label="All fonts" variant="filled" onPress={openSheet} />
      <FontSheet
        isOpen={isSheetOpen}
        sampleText={sampleText}
        selectedFontId={fontId}
        onSelect={selectFromSheet}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  group: { flex: 1, marginLeft: -SPACING.md, borderRightWidth: 1, borderRightColor: colors.divider },
  content: { paddingLeft: SPACING.md },
}));
