import { useState } from 'react';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { getNameError } from '../../designs/design/designName';

interface NameSheetProps {
  /** `null` closes the sheet. */
  suggestedName: string | null;
  /** Returns the message of the failure, or `null`. */
  onSave: (name: string) => string | null;
  onClose: () => void;
}

export function NameSheet({ suggestedName, onSave, onClose }: NameSheetProps) {
  return (
    <Sheet
      isOpen={suggestedName !== null}
      onClose={onClose}
      title="Name your design"
      subtitle="You’ll find it in My Designs, on all your devices."
    >
      <NameForm initialName={suggestedName ?? ''} onSave={onSave} />
    </Sheet>
  );
}

function NameForm({ initialName, onSave }: { initialName: string; onSave: NameSheetProps['onSave'] }) {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);
  const submitName = () => setError(getNameError(name) ?? onSave(name));
  return (
    <>
      <TextField
        label="Name"
        value={name}
        error={error ?? undefined}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={(typedName) => {
          setName(typedName);
          setError(null);
        }}
        onSubmitEditing={submitName}
      />
      <Button label="Save design" onPress={submitName} />
    </>
  );
}
