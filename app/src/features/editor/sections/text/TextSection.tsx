import type { DesignField } from '@label-designer/generator/design/params';
import Type from 'lucide-react-native/icons/type';
import { observer } from 'mobx-react-lite';
import { formatLength } from '../../../viewport/formatSize';
import { ChoiceField } from '../../controls/ChoiceField';
import { Disclosure } from '../../controls/Disclosure';
import { Field } from '../../controls/Field';
import { PERCENT, SliderField } from '../../controls/SliderField';
import { SwitchField } from '../../controls/SwitchField';
import { useDocumentValue, useParam } from '../../EditorContext';
import { Section } from '../Section';
import { summarizeText } from '../summaries';
import { EmbossModeField } from './EmbossModeField';
import { FontPicker } from './FontPicker';
import { LabelTextField } from './LabelTextField';
import { QrForm } from './QrForm';

const ALIGNMENT_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'center', label: 'Centre' },
  { value: 'right', label: 'Right' },
];

const DISCLOSED_FIELDS: DesignField[] = [
  'textAlign',
  'lineSpacing',
  'secondaryLineScale',
  'letterSpacingMm',
  'strokeOffsetMm',
  'reliefMm',
  'textOffsetXMm',
  'textOffsetYMm',
  'autoFit',
  'wordWrap',
];

export function TextSection() {
  return (
    <Section id="text" title="Text" icon={Type} tone="blue" summarize={({ params }) => summarizeText(params)}>
      <ContentFields />
      <SwitchField
        field="brailleCaption"
        label="Raised letters too"
        description="The same words above the dots."
      />
      <SwitchField field="inlay" label="Flush inlay" description="Fills the letters with the text colour." />
      <Field field="fontId">
        <FontPicker />
      </Field>
      <FontSizeField />
      <Disclosure label="Spacing, depth and position" fields={DISCLOSED_FIELDS}>
        <ChoiceField field="textAlign" label="Align" options={ALIGNMENT_OPTIONS} />
        <SliderField field="lineSpacing" label="Line spacing" unit={PERCENT} />
        <SliderField field="secondaryLineScale" label="Later lines" unit={PERCENT} />
        <SliderField field="letterSpacingMm" label="Letter gap" />
        <SliderField field="strokeOffsetMm" label="Thicken" />
        <ReliefField />
        <SliderField field="textOffsetXMm" label="Move right" />
        <SliderField field="textOffsetYMm" label="Move up" />
        <SwitchField field="autoFit" label="Auto-fit" description="Shrinks the letters until they fit." />
        <SwitchField field="wordWrap" label="Wrap words" description="Breaks long lines at spaces." />
      </Disclosure>
    </Section>
  );
}

/** In a design that is always a QR code, the code's content comes first and the text is its caption. */
const ContentFields = observer(function ContentFields() {
  const isAlwaysQr = useDocumentValue(
    ({ params, template }) => params.embossMode === 'qr' && template.lockedFields.includes('embossMode'),
  );
  const qrField = (
    <Field field="qrPayload">
      <QrForm />
    </Field>
  );
  return isAlwaysQr ? (
    <>
      {qrField}
      <LabelTextField />
    </>
  ) : (
    <>
      <LabelTextField isLabelHidden />
      <EmbossModeField />
      {qrField}
    </>
  );
});

const FontSizeField = observer(function FontSizeField() {
  const fittedSizeMm = useDocumentValue(({ preview }) => preview.fittedFontSizeMm);
  const hint = fittedSizeMm === null ? undefined : `Auto-fit prints it at ${formatLength(fittedSizeMm)} mm.`;
  return <SliderField field="fontSizeMm" label="Font size" hint={hint} />;
});

const ReliefField = observer(function ReliefField() {
  const isEngraved = useParam('embossMode') === 'engraved';
  return <SliderField field="reliefMm" label={isEngraved ? 'Cut depth' : 'Relief'} />;
});
