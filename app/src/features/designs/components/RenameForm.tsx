import { useState } from 'react';
import { Button } from '../../../ui/Button';
import { TextField } from '../../../ui/TextField';
import type { DesignLibrary } from '../DesignLibrary';
import type { DesignRecord } from '../storage/designRecord';

interface RenameFormProps {
  library: DesignLibrary;
  record: DesignRecord;
  onRenamed: () => void;
}

export function RenameForm({ library, record, onRenamed }: RenameFormProps) {
  const [name, setName] = useState(record.name);
  const [error, setError] = useState<string>();

  function submitName() {
    const result = name === record.name ? null : library.renameDesign(record.id, name);
    if (result && !result.ok) setError(result.message);
    else onRenamed();
  }

  return (
    <>
      <TextField
        label="Name"
        value={name}
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
      />
      <Button label="Save name" onPress={submitName} />
    </>
  );
}
