import { EMBOSS_MODES, type EmbossMode } from '@label-designer/generator/design/options';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { SegmentedControl } from '../../../../ui/SegmentedControl';
import { Field } from '../../controls/Field';
import { Hint } from '../../controls/Hint';
import { useEditor, useParam } from '../../EditorContext';

const MODE_TEXTS: Record<EmbossMode, { label: string; lockedHint: string }> = {
  raised: { label: 'Raised', lockedHint: 'This design is always raised.' },
  engraved: { label: 'Engraved', lockedHint: 'This design is always engraved.' },
  braille: { label: 'Braille', lockedHint: 'This design is always in Braille.' },
  qr: { label: 'QR', lockedHint: 'This design is always a QR code.' },
};

const MODE_OPTIONS = EMBOSS_MODES.map((mode) => ({ value: mode, label: MODE_TEXTS[mode].label }));

export const EmbossModeField = observer(function EmbossModeField() {
  const { document } = useEditor();
  const embossMode = useParam('embossMode');
  return (
    <Field field="embossMode">
      {document.template.lockedFields.includes('embossMode') ? (
        <Hint icon={Lock}>{MODE_TEXTS[embossMode].lockedHint}</Hint>
      ) : (
        <SegmentedControl
          label="Emboss mode"
          options={MODE_OPTIONS}
          value={embossMode}
          onChange={(mode) => document.update({ embossMode: mode })}
        />
      )}
    </Field>
  );
});
