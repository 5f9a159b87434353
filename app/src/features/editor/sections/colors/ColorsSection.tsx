import { PART_NAMES, type PartName } from '@label-designer/generator/design/options';
import type { DesignParams } from '@label-designer/generator/design/params';
import Palette from 'lucide-react-native/icons/palette';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../../../ui/SwitchRow';
import { SPACING } from '../../../../ui/theme';
import { OneNozzleAdvice } from '../../../export/OneNozzleAdvice';
import { Disclosure } from '../../controls/Disclosure';
import { FieldErrors } from '../../controls/FieldErrors';
import { Tile, TILE_GAP } from '../../controls/Tile';
import { useDocumentValue, useEditor, useParam } from '../../EditorContext';
import { PART_LABELS } from '../optionLabels';
import { Section } from '../Section';
import { ColorDot } from './ColorDot';
import { CustomColor } from './CustomColor';
import { getColorName } from './filamentColors';
import { Swatches } from './Swatches';

function listParts({ border }: DesignParams): PartName[] {
  return PART_NAMES.filter((part) => part !== 'border' || border);
}

function summarizeColors(params: DesignParams): string {
  return listParts(params)
    .map((part) => `${PART_LABELS[part]} ${getColorName(params.colors[part])}`)
    .join(', ');
}

export function ColorsSection() {
  return (
    <Section
      id="colors"
      title="Colours"
      icon={Palette}
      tone="pink"
      summarize={({ params }) => summarizeColors(params)}
      summaryPicture={<SummaryDots />}
    >
      <PartColorFields />
      <OneNozzleField />
    </Section>
  );
}

const SummaryDots = observer(function SummaryDots() {
  const colors = useDocumentValue(({ params }) => listParts(params).map((part) => params.colors[part]));
  return (
    <View style={styles.dots}>
      {colors.map((color, index) => (
        <ColorDot key={index} color={color} size={18} />
      ))}
    </View>
  );
});

const PartColorFields = observer(function PartColorFields() {
  const { document } = useEditor();
  const colors = useParam('colors');
  const parts = useDocumentValue(({ params }) => listParts(params));
  const [selectedPart, setSelectedPart] = useState<PartName>('base');
  const part = parts.includes(selectedPart) ? selectedPart : 'base';
  const createPatch = (color: string) => ({ colors: { ...document.params.colors, [part]: color } });

  return (
    <>
      <View role="radiogroup" aria-label="Part to colour" style={styles.parts}>
        {parts.map((name) => (
          <Tile
            key={name}
            label={PART_LABELS[name]}
            isSelected={name === part}
            renderPicture={() => <ColorDot color={colors[name]} size={24} />}
            onSelect={() => setSelectedPart(name)}
          />
        ))}
      </View>
      <FieldErrors field="colors" />
      <Swatches
        label={`${PART_LABELS[part]} colour`}
        color={colors[part]}
        onSelect={(color) => document.update(createPatch(color))}
      />
      <Disclosure label="Custom colour">
        <CustomColor
          key={part}
          color={colors[part]}
          onChange={(color) => document.updateByDragging(createPatch(color))}
          onChangeEnd={() => document.history.endStep()}
        />
      </Disclosure>
    </>
  );
});

const OneNozzleField = observer(function OneNozzleField() {
  const { document, view } = useEditor();
  return (
    <>
      <SwitchRow
        label="Preview with one nozzle"
        description="As if you swap the filament by hand."
        tone="pink"
        value={view.showsOneNozzle}
        onChange={(isOn) => view.setShowsOneNozzle(isOn)}
      />
      {view.showsOneNozzle && document.preview.model && <OneNozzleAdvice model={document.preview.model} />}
    </>
  );
});

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACING.xs },
  parts: { flexDirection: 'row', gap: TILE_GAP },
});
