import { EMBOSS_MODES } from '@label-designer/generator/design/options';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { SegmentedControl } from '../../../../ui/SegmentedControl';
import { Field } from '../../controls/Field';
import { Hint } from '../../controls/Hint';
import { useEditor, useParam } from '../../EditorContext';
import { EMBOSS_MODE_LABELS } from '../optionLabels';

export const EmbossModeField = observer(function EmbossModeField() {
  const { document } = useEditor();
  const embossMode = useParam('embossMode');
  const isLocked = document.template.lockedFields.includes('embossMode');
  const options = EMBOSS_MODES.map((mode) => ({
    value: mode,
    label: EMBOSS_MODE_LABELS[mode],
    disabled: isLocked && mode !== embossMode,
  }));
  return (
    <Field field="embossMode">
      <SegmentedControl
        label="Emboss mode"
        options={options}
        value={embossMode}
        onChange={(mode) => document.update({ embossMode: mode })}
      />
      {isLocked && <Hint icon={Lock}>{`${EMBOSS_MODE_LABELS[embossMode]} is fixed in this design.`}</Hint>}
    </Field>
  );
});
