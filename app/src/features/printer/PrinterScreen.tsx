import {
  BED_SIZE_LIMIT_MM,
  getLayerHeightLimit,
  NOZZLE_SIZES_MM,
} from '@label-designer/generator/print/printer';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../AppContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { goBack } from '../../ui/goBack';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { BedDiagram } from './BedDiagram';
import { LengthRow } from './LengthRow';
import { PresetSheet } from './PresetSheet';
import { SLICER_DESCRIPTIONS, SLICER_OPTIONS } from './slicerOptions';

const NOZZLE_OPTIONS = NOZZLE_SIZES_MM.map((sizeMm) => ({ value: sizeMm, label: String(sizeMm) }));

export const PrinterScreen = observer(function PrinterScreen() {
  const { printer: store } = useStores();
  const { printer } = store;
  const [isChoosingPreset, setIsChoosingPreset] = useState(false);

  function selectPreset(presetId: string | null) {
    store.selectPreset(presetId);
    setIsChoosingPreset(false);
  }

  return (
    <Screen title="My printer" onBack={goBack}>
      {store.hasSaveFailed && (
        <Notice
          kind="error"
          title="These settings weren’t saved"
          message="They apply until you close the app. Free some storage, then try again."
          action={{ label: 'Try again', onPress: () => store.update({}) }}
        />
      )}

      <Card style={styles.summary}>
        <BedDiagram printer={printer} />
        <View style={styles.summaryText}>
          <Text variant="headline">{store.name}</Text>
          <Text variant="caption" color="secondary">
            Every design is checked against it before you print.
          </Text>
          <Button
            label={printer.presetId === null ? 'Choose your printer' : 'Change printer'}
            variant="outline"
            size="small"
            style={styles.chooseButton}
            onPress={() => setIsChoosingPreset(true)}
          />
        </View>
      </Card>

      <ListGroup title="Bed">
        <LengthRow
          label="Bed width"
          valueMm={printer.bedWidthMm}
          limit={BED_SIZE_LIMIT_MM}
          onChange={(widthMm) => store.resizeBed(widthMm, printer.bedDepthMm)}
        />
        <LengthRow
          label="Bed depth"
          valueMm={printer.bedDepthMm}
          limit={BED_SIZE_LIMIT_MM}
          onChange={(depthMm) => store.resizeBed(printer.bedWidthMm, depthMm)}
        />
        {printer.excludedCorner && (
          <Text variant="caption" color="secondary" style={styles.setting}>
            {`This printer can’t print in its front left corner (${printer.excludedCorner.widthMm} × ${printer.excludedCorner.depthMm} mm), so labels keep clear of it.`}
          </Text>
        )}
      </ListGroup>

      <ListGroup title="Printing">
        <View style={styles.setting}>
          <Text aria-hidden>Nozzle (mm)</Text>
          <SegmentedControl<number>
            label="Nozzle in mm"
            options={NOZZLE_OPTIONS}
            value={printer.nozzleMm}
            onChange={(nozzleMm) => store.selectNozzle(nozzleMm)}
          />
        </View>
        <LengthRow
          label="Layer height"
          valueMm={printer.layerHeightMm}
          limit={getLayerHeightLimit(printer.nozzleMm)}
          onChange={(layerHeightMm) => store.update({ layerHeightMm })}
        />
        <View style={styles.setting}>
          <SwitchRow
            label="Prints in several colours"
            description={
              printer.isMultiColor
                ? 'With an AMS, MMU, CFS or tool changer'
                : 'Export tells you at which layer to change filament'
            }
            value={printer.isMultiColor}
            onChange={(isMultiColor) => store.update({ isMultiColor })}
          />
        </View>
      </ListGroup>

      <ListGroup title="Slicer">
        <View style={styles.setting}>
          <SegmentedControl
            label="Slicer"
            options={SLICER_OPTIONS}
            value={printer.slicer}
            onChange={(slicer) => store.update({ slicer })}
          />
          <Text variant="caption" color="secondary">
            {SLICER_DESCRIPTIONS[printer.slicer]}
          </Text>
        </View>
      </ListGroup>

      <PresetSheet
        isOpen={isChoosingPreset}
        selectedId={printer.presetId}
        onSelect={selectPreset}
        onClose={() => setIsChoosingPreset(false)}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  summaryText: { flex: 1, gap: SPACING.xs },
  chooseButton: { alignSelf: 'flex-start' },
  setting: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
