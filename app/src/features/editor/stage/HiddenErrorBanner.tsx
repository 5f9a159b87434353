import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { createFixAction } from '../controls/createFixAction';
import { useDocumentValue, useEditor } from '../EditorContext';
import { SECTION_BY_FIELD } from '../sections/sectionFields';

/**
 * Shows an error whose section is closed, such as text that a narrower shape no longer holds. It is
 * low enough to fit the stage while the keyboard is up.
 */
export const HiddenErrorBanner = observer(function HiddenErrorBanner() {
  const styles = useStyles();
  const { tones } = useTheme();
  const { document, view } = useEditor();
  const error = useDocumentValue(({ preview }) =>
    preview.errors.find(({ field }) => SECTION_BY_FIELD[field] !== view.openSection),
  );
  useAnnouncement(error?.message);
  if (!error) return null;

  const showField = () => view.setOpenSection(SECTION_BY_FIELD[error.field]);
  const action = createFixAction(document, error) ?? { label: 'Show', onPress: showField };
  return (
    <View style={styles.banner}>
      <Icon icon={CircleAlert} size={18} color={tones.red.label} />
      <Text
        role="alert"
        variant="captionStrong"
        color="red"
        numberOfLines={3}
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {error.message}
      </Text>
      <Button {...action} variant="outline" size="small" style={styles.action} />
    </View>
  );
});

const useStyles = createThemedStyles(({ tones, shadow }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: tones.red.tint,
    boxShadow: shadow,
  },
  message: { flex: 1 },
  action: { maxWidth: '60%' },
}));
