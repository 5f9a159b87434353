import type { DesignField } from '@label-designer/generator/design/params';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { FieldErrors } from './FieldErrors';
import { SectionTone } from './SectionTone';

interface DisclosureProps {
  label: string;
  /** The fields whose controls are in `children`. Their errors stay visible while it is collapsed. */
  fields?: readonly DesignField[];
  children: ReactNode;
}

export function Disclosure({ label, fields = [], children }: DisclosureProps) {
  const tone = useContext(SectionTone);
  const { tones } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.button}>
        <Text variant="captionStrong" color={tone} style={styles.label}>
          {label}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color={tones[tone].label} />
      </Touchable>
      {isExpanded ? children : fields.map((field) => <FieldErrors key={field} field={field} />)}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    // The touch area extends into the space around it.
    marginVertical: -SPACING.sm,
  },
  label: { flexShrink: 1 },
});
