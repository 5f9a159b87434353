import type { DesignFix } from '@label-designer/generator/design/issue';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { CellInput } from './CellInput';
import { ROLE_LABELS, type RowField } from './columnLabels';
import type { RowView } from './ListStore';

export interface RowActions {
  setCell: (rowIndex: number, columnIndex: number, value: string) => void;
  removeRow: (rowIndex: number) => void;
  applyFix: (fix: DesignFix) => void;
}

interface RowEditorProps extends RowView {
  fields: RowField[];
  actions: RowActions;
  isFirst: boolean;
  /** Whether the row was just added, so that it takes the focus. */
  isNew: boolean;
}

const NUMBER_WIDTH = 44;

/** One row of the list, edited in place, with its own error. */
export const RowEditor = memo(function RowEditor(props: RowEditorProps) {
  const { index, cells, quantity, duplicateOfIndex, error, fields, actions, isFirst, isNew } = props;
  const styles = useStyles();
  const { tones } = useTheme();
  const rowName = `Row ${index + 1}`;
  const fix = error?.fix;

  function renderCell({ columnIndex, role }: RowField) {
    return (
      <CellInput
        key={columnIndex}
        label={`${rowName}, ${ROLE_LABELS[role]}`}
        columnRole={role}
        error={error?.message}
        autoFocus={isNew && columnIndex === fields[0].columnIndex}
        value={cells[columnIndex] ?? ''}
        onChangeText={(value) => actions.setCell(index, columnIndex, value)}
      />
    );
  }

  return (
    <View style={[styles.row, isFirst && styles.firstRow, error && styles.invalidRow]}>
      <View style={styles.cells}>
        <Text
          aria-hidden
          variant="captionStrong"
          color={error ? 'red' : 'secondary'}
          align="center"
          style={styles.number}
        >
          {index + 1}
        </Text>
        <View style={styles.texts}>{fields.filter(({ role }) => role !== 'quantity').map(renderCell)}</View>
        {fields.filter(({ role }) => role === 'quantity').map(renderCell)}
        <IconButton
          variant="plain"
          icon={X}
          label={`Remove row ${index + 1}`}
          onPress={() => actions.removeRow(index)}
        />
      </View>
      {error && (
        <View style={styles.note}>
          <View style={styles.message}>
            <Icon icon={CircleAlert} color={tones.red.label} size={16} />
            <Text variant="captionStrong" color="red" style={styles.messageText}>
              {error.message}
            </Text>
          </View>
          {fix && (
            <Button variant="outline" size="small" label={fix.label} onPress={() => actions.applyFix(fix)} />
          )}
        </View>
      )}
      {!error && duplicateOfIndex !== null && (
        <View style={styles.note}>
          <Badge tone="amber" label={`Same as row ${duplicateOfIndex + 1}`} />
        </View>
      )}
      {!error && quantity === 0 && (
        <View style={styles.note}>
          <Badge tone="neutral" label="Not printed" />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: {
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 0, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  invalidRow: { backgroundColor: tones.red.tint },
  cells: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  number: { minWidth: NUMBER_WIDTH, fontVariant: ['tabular-nums'] },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, paddingRight: SPACING.sm },
  note: {
    alignItems: 'flex-start',
    paddingLeft: NUMBER_WIDTH,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%', marginBottom: 2 },
  messageText: { flexShrink: 1 },
}));
