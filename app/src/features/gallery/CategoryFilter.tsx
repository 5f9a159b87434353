import {
  CATEGORY_NAMES,
  TEMPLATE_CATEGORIES,
  type TemplateCategory,
} from '@label-designer/generator/design/template';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { SPACING } from '../../ui/theme';

interface CategoryFilterProps {
  /** `null` selects every category. */
  category: TemplateCategory | null;
  onChange: (category: TemplateCategory | null) => void;
}

export function CategoryFilter({ category, onChange }: CategoryFilterProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollArea}
    >
      <View role="radiogroup" aria-label="Category" style={styles.chips}>
        {[null, ...TEMPLATE_CATEGORIES].map((option) => (
          <Chip
            key={option ?? 'all'}
            role="radio"
            label={option ? CATEGORY_NAMES[option] : 'All'}
            isSelected={option === category}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollArea: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
