import {
  CATEGORY_NAMES,
  type Template,
  type TemplateCategory,
} from '@label-designer/generator/design/template';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING, type Tone } from '../../ui/theme';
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

/** The button reaches under the badge, so that the whole card can be tapped. */
const BADGE_ROW_HEIGHT = 32;

export function TemplateCard({ template, width, onPress }: TemplateCardProps) {
  const categoryName = CATEGORY_NAMES[template.category];
  return (
    <Card style={{ width }}>
      <Touchable
        aria-label={template.name}
        accessibilityHint={categoryName}
        onPress={onPress}
        style={styles.button}
      >
        <Thumbnail source={getTemplateThumbnail(template.id)} tint={template.tint} style={styles.picture} />
        <Text variant="label" style={styles.name}>
          {template.name}
        </Text>
      </Touchable>
      <View aria-hidden style={styles.badgeRow}>
        <Badge label={categoryName} tone={CATEGORY_TONES[template.category]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingBottom: BADGE_ROW_HEIGHT },
  picture: { width: '100%', aspectRatio: 5 / 4, borderRadius: 0 },
  name: { paddingHorizontal: SPACING.md, paddingTop: 10, paddingBottom: 6 },
  badgeRow: { marginTop: -BADGE_ROW_HEIGHT, padding: SPACING.md, paddingTop: 0, pointerEvents: 'none' },
});
