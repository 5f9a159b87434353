import { BRICK_THICKNESSES_MM, computeBrickLength, countStuds } from '@label-designer/generator/design/brick';
import { SHAPES } from '@label-designer/generator/design/options';
import Shapes from 'lucide-react-native/icons/shapes';
import { observer } from 'mobx-react-lite';
import { ChoiceField } from '../controls/ChoiceField';
import { type DisplayUnit, SliderField } from '../controls/SliderField';
import { SwitchField } from '../controls/SwitchField';
import { TileField } from '../controls/TileField';
import { useDocumentValue } from '../EditorContext';
import { SHAPE_LABELS } from './optionLabels';
import { Section } from './Section';
import { ShapePicture } from './ShapePicture';
import { summarizeShape } from './summaries';

const STUDS: DisplayUnit = {
  name: 'studs',
  toDisplayValue: countStuds,
  toStoredValue: computeBrickLength,
  step: 1,
};

const [PLATE_THICKNESS_MM, BRICK_THICKNESS_MM] = BRICK_THICKNESSES_MM;
const BRICK_THICKNESS_OPTIONS = [
  { value: PLATE_THICKNESS_MM, label: `Flat ${PLATE_THICKNESS_MM} mm` },
  { value: BRICK_THICKNESS_MM, label: `Tall ${BRICK_THICKNESS_MM} mm` },
];

export function ShapeSection() {
  return (
    <Section
      id="shape"
      title="Shape"
      icon={Shapes}
      tone="purple"
      summarize={({ params, preview }) =>
        summarizeShape(preview.errors.length > 0 ? params : (preview.model?.params ?? params))
      }
    >
      <TileField
        field="shape"
        options={SHAPES}
        labels={SHAPE_LABELS}
        renderPicture={(shape, color) => <ShapePicture shape={shape} color={color} />}
      />
      <SizeFields />
      <SliderField field="cornerRadiusMm" label="Corners" />
      <SwitchField
        field="autoWidth"
        label="Grow with the text"
        description="The width follows what you type."
      />
      <SwitchField field="border" label="Border" description="A raised rim in its own colour." />
    </Section>
  );
}

const SizeFields = observer(function SizeFields() {
  const isBrick = useDocumentValue(({ params }) => params.shape === 'brick');
  const builtWidthMm = useDocumentValue(({ params, preview }) =>
    params.autoWidth ? preview.model?.params.widthMm : undefined,
  );
  const unit = isBrick ? STUDS : undefined;
  return (
    <>
      <SliderField field="widthMm" label="Width" unit={unit} builtValue={builtWidthMm} />
      <SliderField field="heightMm" label={isBrick ? 'Depth' : 'Height'} unit={unit} />
      {isBrick ? (
        <ChoiceField field="baseThicknessMm" label="Thickness" options={BRICK_THICKNESS_OPTIONS} />
      ) : (
        <SliderField field="baseThicknessMm" label="Thickness" />
      )}
    </>
  );
});
