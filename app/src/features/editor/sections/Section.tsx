import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, type Tone, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { SectionTone } from '../controls/SectionTone';
import { useDocumentValue, useEditor } from '../EditorContext';
import type { EditorDocument } from '../EditorDocument';
import { useScrollIntoViewWhen } from '../panel/PanelScrollView';
import { SECTION_BY_FIELD, type SectionId } from './sectionFields';

interface SectionProps {
  id: SectionId;
  title: string;
  icon: LucideIcon;
  tone: Tone;
  /** Describes the section's values while it is closed. */
  summarize: (document: EditorDocument) => string;
  /** Shown in place of the summary's text, which screen readers still read. */
  summaryPicture?: ReactNode;
  children: ReactNode;
}

export const Section = observer(function Section(props: SectionProps) {
  const { id, title, icon, tone, summarize, summaryPicture, children } = props;
  const styles = useStyles();
  const { tones } = useTheme();
  const { view } = useEditor();
  const isOpen = view.openSection === id;
  const summary = useDocumentValue((document) => (isOpen ? '' : summarize(document)));
  const hasError = useDocumentValue(({ preview }) =>
    preview.errors.some(({ field }) => SECTION_BY_FIELD[field] === id),
  );
  const sectionRef = useScrollIntoViewWhen(isOpen);
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isOpen ? '180deg' : '0deg') }],
  }));

  function toggleSection() {
    Keyboard.dismiss();
    view.setOpenSection(isOpen ? null : id);
  }

  return (
    <View ref={sectionRef} style={styles.section}>
      <Touchable
        aria-label={[title, summary, hasError && 'has an error'].filter(Boolean).join(', ')}
        aria-expanded={isOpen}
        onPress={toggleSection}
        style={[styles.header, { backgroundColor: tones[tone].tint }]}
      >
        <Icon icon={icon} color={tones[tone].label} />
        <Text variant="label" color={tone} style={styles.title}>
          {title}
        </Text>
        <View style={styles.summary}>
          {!isOpen &&
            (summaryPicture ?? (
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {summary}
              </Text>
            ))}
        </View>
        {hasError && <Icon icon={CircleAlert} size={18} color={tones.red.label} />}
        <Animated.View style={chevronStyle}>
          <Icon icon={ChevronDown} size={18} color={tones[tone].label} />
        </Animated.View>
      </Touchable>
      {isOpen && (
        <Animated.View entering={FadeIn.duration(180)} style={styles.body}>
          <SectionTone value={tone}>{children}</SectionTone>
        </Animated.View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  section: { borderRadius: RADIUS.md, backgroundColor: colors.surface, overflow: 'hidden' },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  title: { flexShrink: 1 },
  summary: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', overflow: 'hidden' },
  body: { gap: SPACING.sm, padding: SPACING.md, paddingTop: 10 },
}));
