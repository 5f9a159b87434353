import { FONT_CATEGORY_LABELS, LABEL_FONTS } from '@label-designer/generator/text/fontCatalog';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Icon } from '../../../../ui/Icon';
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

export function FontSheet({ isOpen, sampleText, selectedFontId, onSelect, onClose }: FontSheetProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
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
              style={[styles.row, isSelected && styles.selected]}
            >
              <View style={styles.texts}>
                <TextSample text={sampleText} fontId={id} height={34} color={color} />
                <Text variant="caption" color={isSelected ? 'blue' : 'secondary'}>
                  {`${name} · ${FONT_CATEGORY_LABELS[category]}`}
                </Text>
              </View>
              {isSelected && <Icon icon={CircleCheck} color={color} />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  list: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  selected: { borderColor: tones.blue.label, backgroundColor: tones.blue.tint },
  texts: { flex: 1 },
}));
