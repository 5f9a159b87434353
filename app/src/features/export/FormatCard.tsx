import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface FormatCardProps {
  name: string;
  title: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

const NAME_WIDTH = 38;

export function FormatCard({ name, title, description, isSelected, onPress }: FormatCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role="radio"
      aria-label={`${name}. ${title}. ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Text variant="label" style={{ minWidth: NAME_WIDTH * fontScale }}>
        {name}
      </Text>
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </View>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? colors.accent : colors.outline}
        size={22}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: colors.divider,
    borderRadius: RADIUS.md,
  },
  selected: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
  texts: { flex: 1 },
}));
