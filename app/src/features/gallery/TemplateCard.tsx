import {
  CATEGORY_NAMES,
  type Template,
  type TemplateCategory,
} from '@label-designer/generator/design/template';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING, type Tone } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Thumbnail } from '../thumbnail/Thumbnail';
import { getTemplateThumbnail } from './templateThumbnails';

const CATEGORY_TONES: Record<TemplateCategory, Tone> = {
  labels: 'blue',
  keychains: 'pink',
  organizers: 'amber',
  accessibility: 'purple',
  bricks: 'accent',
  qr: 'green',
};

interface TemplateCardProps {
  template: Template;
  width: number;
  onPress: () => void;
}

export function TemplateCard({ template, width, onPress }: TemplateCardProps) {
  const styles = useStyles();
  const categoryName = CATEGORY_NAMES[template.category];
  return (
    <Touchable
      aria-label={template.name}
      accessibilityHint={categoryName}
      onPress={onPress}
      style={[styles.card, { width }]}
    >
      <Thumbnail source={getTemplateThumbnail(template.id)} tint={template.tint} style={styles.picture} />
      <View style={styles.caption}>
        <Text variant="label">{template.name}</Text>
        <Badge label={categoryName} tone={CATEGORY_TONES[template.category]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: RADIUS.lg, backgroundColor: colors.surface, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 5 / 4, borderRadius: 0 },
  caption: { gap: 6, padding: SPACING.md, paddingTop: 10 },
}));
