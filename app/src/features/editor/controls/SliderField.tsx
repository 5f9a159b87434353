import { getLimit, type NumericField } from '@label-designer/generator/design/limits';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { useContext } from 'react';
import { NumberSlider } from '../../../ui/NumberSlider';
import { useDocumentValue, useEditor, useFieldErrors, useParam } from '../EditorContext';
import { Field } from './Field';
import { Hint } from './Hint';
import { SectionTone } from './SectionTone';

/** Converts between a field's stored value and the number that the user sees. */
export interface DisplayUnit {
  name: string;
  toDisplayValue: (storedValue: number) => number;
  toStoredValue: (displayValue: number) => number;
  /** The slider's step in this unit, if it is not the converted step of the field. */
  step?: number;
}

const MILLIMETERS: DisplayUnit = {
  name: 'mm',
  toDisplayValue: (value) => value,
  toStoredValue: (value) => value,
};

export const PERCENT: DisplayUnit = {
  name: '%',
  toDisplayValue: (value) => Math.round(value * 100),
  toStoredValue: (value) => value / 100,
};

interface SliderFieldProps {
  field: NumericField;
  label: string;
  unit?: DisplayUnit;
  hint?: string;
  /** The value to show while the generator chooses it, in place of the stored one. */
  builtValue?: number;
}

export const SliderField = observer(function SliderField(props: SliderFieldProps) {
  const { field, label, unit = MILLIMETERS, hint, builtValue } = props;
  const { document } = useEditor();
  const tone = useContext(SectionTone);
  const hasError = useFieldErrors(field).length > 0;
  const value = useParam(field);
  const limit = useDocumentValue(({ params }) => getLimit(field, params));
  return (
    <Field field={field}>
      <NumberSlider
        label={label}
        unit={unit.name}
        tone={tone}
        value={unit.toDisplayValue(builtValue ?? value)}
        min={unit.toDisplayValue(limit.min)}
        max={unit.toDisplayValue(limit.max)}
        step={unit.step ?? unit.toDisplayValue(limit.step)}
        hasError={hasError}
        onChange={(displayValue) => document.updateByDragging({ [field]: unit.toStoredValue(displayValue) })}
        onChangeEnd={() => document.history.endStep()}
      />
      {hint && <Hint icon={Info}>{hint}</Hint>}
    </Field>
  );
});
