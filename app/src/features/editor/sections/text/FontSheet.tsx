import { FONT_CATEGORY_LABELS, LABEL_FONTS } from '@label-designer/generator/text/fontCatalog';
import { useWindowDimensions, View } from 'react-native';
import { Sheet } from '../../../../ui/Sheet';
import { Text } from '../../../../ui/Text';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/Touchable';
import { TextSample } from '../../../fonts/TextSample';

interface FontSheetProps {
  isOpen: boolean;
  sampleText: string;
  selectedFontId: string;
  onSelect: (fontId: string) => void;
  onClose: () => void;
}

/** A longer sample, or larger text, gets the full width of the sheet. */
const MAX_TWO_COLUMN_SAMPLE_LENGTH = 16;
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

export function FontSheet({ isOpen, sampleText, selectedFontId, onSelect, onClose }: FontSheetProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const hasTwoColumns =
    sampleText.length <= MAX_TWO_COLUMN_SAMPLE_LENGTH && fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Fonts">
      <View role="radiogroup" aria-label="All fonts" style={styles.list}>
        {LABEL_FONTS.map(({ id, name, category }) => {
          const isSelected = id === selectedFontId;
          const color = isSelected ? tones.blue.label : colors.text;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-label={`${name}, ${FONT_CATEGORY_LABELS[category]}`}
              aria-checked={isSelected}
              onPress={() => onSelect(id)}
              style={[
                styles.option,
                { width: hasTwoColumns ? '49%' : '100%' },
                isSelected && styles.selected,
              ]}
            >
              <TextSample text={sampleText} fontId={id} height={34} color={color} />
              <Text variant="caption" color={isSelected ? 'blue' : 'secondary'}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.sm },
  option: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  selected: { borderColor: tones.blue.label, backgroundColor: tones.blue.tint },
}));
