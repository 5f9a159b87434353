import type { ColumnRole } from '@label-designer/generator/batch/batchList';
import { useState } from 'react';
import { Input } from '../../../ui/Input';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, TYPOGRAPHY } from '../../../ui/theme';
import { ROLE_LABELS } from './columnLabels';

interface CellInputProps {
  /** The accessible name. */
  label: string;
  columnRole: ColumnRole;
  error: string | undefined;
  autoFocus: boolean;
  value: string;
  onChangeText: (value: string) => void;
}

const INPUT_MODES: Partial<Record<ColumnRole, 'numeric' | 'url'>> = { quantity: 'numeric', qrPayload: 'url' };

export function CellInput({ label, columnRole, error, ...inputProps }: CellInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isQuantity = columnRole === 'quantity';
  const isPayload = columnRole === 'qrPayload';
  return (
    <Input
      {...inputProps}
      aria-label={label}
      aria-invalid={error !== undefined}
      accessibilityHint={error}
      placeholder={isQuantity ? '1' : ROLE_LABELS[columnRole]}
      inputMode={INPUT_MODES[columnRole]}
      autoCapitalize={isPayload ? 'none' : 'sentences'}
      autoCorrect={false}
      // A single-line input would drop the line breaks of a spreadsheet's cell.
      multiline={inputProps.value.includes('\n')}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        isQuantity ? styles.quantity : styles.text,
        !isQuantity && columnRole !== 'line1' && styles.secondary,
        isPayload && styles.payload,
        isFocused && styles.focused,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: { minHeight: MIN_TOUCH_SIZE, borderColor: 'transparent' },
  text: {
    flexGrow: 1,
    flexBasis: 88,
    borderTopWidth: 1.5,
    borderTopColor: 'transparent',
    borderBottomWidth: 1.5,
  },
  secondary: { fontSize: TYPOGRAPHY.body.fontSize, color: colors.secondaryText },
  payload: { flexBasis: '100%' },
  quantity: {
    width: MIN_TOUCH_SIZE + 4,
    borderWidth: 1.5,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.field,
    fontFamily: TYPOGRAPHY.label.fontFamily,
    fontSize: TYPOGRAPHY.label.fontSize,
    textAlign: 'center',
  },
  focused: { borderColor: colors.text },
}));
