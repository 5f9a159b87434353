import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../ui/Button';
import { createThemedStyles, SPACING } from '../../../ui/theme';
import { useRequireSignIn } from '../../auth/useRequireSignIn';
import { ExportSheet } from '../../export/ExportSheet';
import { useDocumentValue } from '../EditorContext';
import { SaveButton } from '../saving/SaveButton';

/** Save and Export. Over the keyboard it is slimmer, and has the button that dismisses the keyboard. */
export const ActionBar = observer(function ActionBar({ isKeyboardVisible }: { isKeyboardVisible: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const requireSignIn = useRequireSignIn();
  const [isExportSheetOpen, setIsExportSheetOpen] = useState(false);
  const canExport = useDocumentValue(({ preview }) => preview.errors.length === 0 && !preview.hasFailed);
  const size = isKeyboardVisible ? 'small' : 'regular';

  function startExport() {
    Keyboard.dismiss();
    requireSignIn('export', () => setIsExportSheetOpen(true));
  }

  return (
    <View
      style={[
        styles.bar,
        isKeyboardVisible ? styles.slim : { paddingBottom: Math.max(insets.bottom, SPACING.sm) },
      ]}
    >
      <SaveButton size={size} style={styles.save} />
      <Button
        label="Export"
        icon={Share}
        size={size}
        disabled={!canExport}
        onPress={startExport}
        style={styles.export}
      />
      {isKeyboardVisible && (
        <Button
          label="Done"
          icon={KeyboardOff}
          variant="secondary"
          size="small"
          onPress={() => Keyboard.dismiss()}
        />
      )}
      <ExportSheet isOpen={isExportSheetOpen} onClose={() => setIsExportSheetOpen(false)} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  slim: { paddingTop: 2, paddingBottom: 2 },
  save: { flexGrow: 1, flexShrink: 1 },
  export: { flexGrow: 3, flexShrink: 1 },
}));
