import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../ui/FieldError';
import { NumberField } from '../../ui/NumberField';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

interface LengthRowProps {
  label: string;
  valueMm: number;
  limit: { min: number; max: number };
  /** Receives only values within `limit`. */
  onChange: (valueMm: number) => void;
}

/** A typed length. One outside the limit stays in its field with an error, until the setting changes. */
export function LengthRow({ label, valueMm, limit: { min, max }, onChange }: LengthRowProps) {
  const [rejection, setRejection] = useState<{ typedMm: number; keptMm: number } | null>(null);
  const isInRange = (lengthMm: number) => lengthMm >= min && lengthMm <= max;
  if (rejection && (rejection.keptMm !== valueMm || isInRange(rejection.typedMm))) setRejection(null);

  function handleChange(typedMm: number) {
    if (isInRange(typedMm)) {
      setRejection(null);
      onChange(typedMm);
    } else {
      setRejection({ typedMm, keptMm: valueMm });
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Text style={styles.label}>{label}</Text>
        <NumberField
          label={label}
          value={rejection?.typedMm ?? valueMm}
          min={min}
          max={max}
          unit="mm"
          hasError={rejection !== null}
          onChange={handleChange}
        />
      </View>
      {rejection && <FieldError message={`Enter ${min} to ${max} mm. Still using ${valueMm} mm.`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
