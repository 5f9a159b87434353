import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING, useTheme, type Tone } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  icon?: LucideIcon;
  description?: string;
  value?: string;
  tone?: Tone;
  onPress?: () => void;
  /** If defined, the row is a radio button. */
  isSelected?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  icon,
  description,
  value,
  tone,
  onPress,
  isSelected,
  trailing,
}: ListRowProps) {
  const { colors, tones } = useTheme();
  const isRadio = isSelected !== undefined;
  const hasChevron = onPress && !isRadio && trailing === undefined;
  const content = (
    <>
      {icon && <Icon icon={icon} color={tone ? tones[tone].label : colors.text} size={22} />}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text variant="input" color={tone}>
            {title}
          </Text>
          {description ? (
            <Text variant="caption" color="secondary">
              {description}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="caption" color="secondary">
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
      {isSelected && <Icon icon={Check} color={tones.accent.label} />}
      {hasChevron && <Icon icon={ChevronRight} color={colors.secondaryText} size={18} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  labels: { flexShrink: 1 },
});
