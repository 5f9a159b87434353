import {
  EXPORT_FORMATS,
  EXPORT_UNITS,
  isUnitAmbiguous,
  MM_PER_UNIT,
  type ExportFormat,
  type ExportUnit,
} from '@label-designer/generator/export/options';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStores } from '../../AppContext';
import { playHaptic } from '../../ui/haptics';
import { Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { SLICER_OPTIONS } from '../printer/slicerOptions';
import { FormatCard } from './FormatCard';

const FORMAT_TEXTS: Record<ExportFormat, { title: string; description: string }> = {
  '3mf': { title: 'Best for printing in colour', description: 'One part for each colour' },
  stl: { title: 'Works with every printer', description: 'Shape only, colours not included' },
  obj: { title: 'For 3D apps and print services', description: 'Colours in an MTL file' },
};

/** The width at which the slicers' names fit on one line. */
const MIN_CONTROL_WIDTH = 250;

const UNIT_OPTIONS = EXPORT_UNITS.map((unit) => ({ value: unit, label: unit }));
const UNIT_NAMES: Record<ExportUnit, string> = { mm: 'millimetres', cm: 'centimetres', inch: 'inches' };

/** The format, slicer and unit of the next export, for one label or a batch. */
export const ExportOptionsForm = observer(function ExportOptionsForm() {
  const { exportSettings, printer } = useStores();
  const { format, unit } = exportSettings;

  function selectFormat(selectedFormat: ExportFormat) {
    playHaptic('selection');
    exportSettings.setFormat(selectedFormat);
  }

  return (
    <View style={styles.form}>
      <View role="radiogroup" aria-label="Format" style={styles.group}>
        {EXPORT_FORMATS.map((option) => (
          <FormatCard
            key={option}
            name={option.toUpperCase()}
            {...FORMAT_TEXTS[option]}
            isSelected={option === format}
            onPress={() => selectFormat(option)}
          />
        ))}
      </View>
      <View style={styles.group}>
        {format === '3mf' && (
          <OptionRow label="Slicer">
            <SegmentedControl
              label="Which slicer do you use?"
              options={SLICER_OPTIONS}
              value={printer.printer.slicer}
              onChange={(slicer) => printer.update({ slicer })}
            />
          </OptionRow>
        )}
        <OptionRow label="Unit">
          <SegmentedControl
            label="Unit"
            options={UNIT_OPTIONS}
            value={unit}
            onChange={(selectedUnit) => exportSettings.setUnit(selectedUnit)}
          />
        </OptionRow>
      </View>
      {isUnitAmbiguous(format, unit) && (
        <Notice
          kind="warning"
          title={`Slicers read ${format.toUpperCase()} as millimetres`}
          message={`This file will be in ${UNIT_NAMES[unit]}, as its name will say. To print it, scale it to ${100 * MM_PER_UNIT[unit]}%, or choose mm.`}
        />
      )}
    </View>
  );
});

/** The control moves under its label on a narrow screen and with large text. */
function OptionRow({ label, children }: { label: string; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <Text aria-hidden style={styles.rowLabel}>
        {label}
      </Text>
      <View style={[styles.control, { flexBasis: MIN_CONTROL_WIDTH * fontScale }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  group: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  rowLabel: { minWidth: 53 },
  control: { flexGrow: 1, flexShrink: 1 },
});
