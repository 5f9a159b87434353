import { MAX_CHARACTER_COUNT } from '@label-designer/generator/design/limits';
import { countCharacters, normalizeText } from '@label-designer/generator/text/normalizeText';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../ui/IconButton';
import { Text } from '../../../../ui/Text';
import { TextField } from '../../../../ui/TextField';
import { SPACING } from '../../../../ui/theme';
import { FieldErrors } from '../../controls/FieldErrors';
import { useEditor, useFieldErrors, useParam } from '../../EditorContext';
import { BrailleCells } from './BrailleCells';
import { IconSheet } from './IconSheet';

/** Beside a longer text, the counter moves under the icon button to leave the text more width. */
const MAX_INLINE_CHARACTER_COUNT = 24;

export const LabelTextField = observer(function LabelTextField({
  isLabelHidden = false,
}: {
  isLabelHidden?: boolean;
}) {
  const { document } = useEditor();
  const text = useParam('text');
  const embossMode = useParam('embossMode');
  const hasError = useFieldErrors('text').length > 0;
  const [isIconSheetOpen, setIsIconSheetOpen] = useState(false);
  // Where the user left the caret. It holds only for the text that it was in.
  const lastCaret = useRef({ text: '', index: 0 });
  const characterCount = countCharacters(normalizeText(text));
  const isBraille = embossMode === 'braille';
  const isStacked = !isBraille && characterCount > MAX_INLINE_CHARACTER_COUNT;

  function openIconSheet() {
    Keyboard.dismiss();
    setIsIconSheetOpen(true);
  }

  function insertIcon(emoji: string) {
    const caretIndex = lastCaret.current.text === text ? lastCaret.current.index : text.length;
    document.update({ text: text.slice(0, caretIndex) + emoji + text.slice(caretIndex) });
    setIsIconSheetOpen(false);
  }

  return (
    <>
      <TextField
        label={embossMode === 'qr' ? 'Caption' : 'Label text'}
        placeholder={embossMode === 'qr' ? 'Caption (optional)' : 'Type your text'}
        isLabelHidden={isLabelHidden}
        multiline
        autoCorrect={false}
        autoComplete="off"
        value={text}
        hasError={hasError}
        onChangeText={(typedText) => document.updateByTyping({ text: typedText })}
        onSelectionChange={({ nativeEvent }) => {
          lastCaret.current = { text: document.params.text, index: nativeEvent.selection.end };
        }}
        trailing={
          <View style={isStacked ? styles.stack : styles.row}>
            <Text
              variant="caption"
              color={characterCount > MAX_CHARACTER_COUNT ? 'red' : 'secondary'}
              aria-label={`${characterCount} of ${MAX_CHARACTER_COUNT} characters`}
              maxFontSizeMultiplier={1.2}
              style={isBraille && styles.lastItem}
            >
              {`${characterCount}/${MAX_CHARACTER_COUNT}`}
            </Text>
            {!isBraille && (
              <IconButton icon={SmilePlus} label="Add an icon" variant="plain" onPress={openIconSheet} />
            )}
          </View>
        }
      />
      <FieldErrors field="text" />
      {isBraille && <BrailleCells text={text} />}
      <IconSheet isOpen={isIconSheetOpen} onSelect={insertIcon} onClose={() => setIsIconSheetOpen(false)} />
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stack: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  lastItem: { marginRight: SPACING.md },
});
