import type { DesignField } from '@label-designer/generator/design/params';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useEditor, useParam } from '../EditorContext';
import { Field } from './Field';

interface ChoiceFieldProps {
  field: Extract<DesignField, 'textAlign' | 'keyringPosition' | 'screwCount' | 'baseThicknessMm'>;
  label: string;
  options: { value: string | number; label: string }[];
}

export const ChoiceField = observer(function ChoiceField({ field, label, options }: ChoiceFieldProps) {
  const { document } = useEditor();
  const value = useParam(field);
  return (
    <Field field={field}>
      <View style={styles.row}>
        <Text aria-hidden style={styles.label}>
          {label}
        </Text>
        <View style={styles.control}>
          <SegmentedControl
            label={label}
            options={options}
            value={value}
            onChange={(option) => document.update({ [field]: option })}
          />
        </View>
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  label: { minWidth: 88 },
  control: { flexGrow: 1, flexBasis: 200 },
});
