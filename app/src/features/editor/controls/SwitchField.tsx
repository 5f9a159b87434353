import type { DesignField, DesignParams } from '@label-designer/generator/design/params';
import { observer } from 'mobx-react-lite';
import { useContext } from 'react';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useEditor, useParam } from '../EditorContext';
import { Field } from './Field';
import { SectionTone } from './SectionTone';

type BooleanField = { [Name in DesignField]: DesignParams[Name] extends boolean ? Name : never }[DesignField];

interface SwitchFieldProps {
  field: BooleanField;
  label: string;
  description: string;
}

export const SwitchField = observer(function SwitchField({ field, label, description }: SwitchFieldProps) {
  const { document } = useEditor();
  const tone = useContext(SectionTone);
  const value = useParam(field);
  return (
    <Field field={field}>
      <SwitchRow
        label={label}
        description={description}
        tone={tone}
        value={value}
        onChange={(isOn) => document.update({ [field]: isOn })}
      />
    </Field>
  );
});
