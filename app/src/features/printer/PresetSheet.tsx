import { PRINTER_BRANDS, PRINTER_PRESETS } from '@label-designer/generator/print/printerPresets';
import { View } from 'react-native';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';

interface PresetSheetProps {
  isOpen: boolean;
  selectedId: string | null;
  onSelect: (presetId: string | null) => void;
  onClose: () => void;
}

export function PresetSheet({ isOpen, selectedId, onSelect, onClose }: PresetSheetProps) {
  const styles = useStyles();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Choose your printer">
      {PRINTER_BRANDS.map((brand) => (
        <View key={brand} role="radiogroup" aria-label={brand} style={styles.group}>
          <Text role="heading" variant="captionStrong" color="secondary" style={styles.heading}>
            {brand}
          </Text>
          {PRINTER_PRESETS.filter((preset) => preset.brand === brand).map((preset) => (
            <ListRow
              key={preset.id}
              title={preset.model}
              value={`${preset.settings.bedWidthMm} × ${preset.settings.bedDepthMm} mm`}
              isSelected={preset.id === selectedId}
              onPress={() => onSelect(preset.id)}
            />
          ))}
        </View>
      ))}
      <View role="radiogroup" aria-label="Other printers" style={styles.group}>
        <ListRow
          title="Custom printer"
          description="Enter the bed’s size yourself"
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { borderWidth: 1, borderColor: colors.divider, borderRadius: RADIUS.lg },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
}));
