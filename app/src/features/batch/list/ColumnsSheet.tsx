import {
  getDataRows,
  TEXT_LINE_ROLES,
  type BatchList,
  type ColumnRole,
} from '@label-designer/generator/batch/batchList';
import {
  canSplitAtCommas,
  setColumnRole,
  splitAtCommas,
} from '@label-designer/generator/batch/editBatchList';
import type { EmbossMode } from '@label-designer/generator/design/options';
import Split from 'lucide-react-native/icons/split';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Sheet } from '../../../ui/Sheet';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { getColumnName, getEffectiveRole, ROLE_LABELS } from './columnLabels';

interface ColumnsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  list: BatchList;
  embossMode: EmbossMode;
  onChange: (list: BatchList) => void;
}

const SAMPLE_ROW_COUNT = 3;

/** Offers one more line than those in use, to keep the choice short. */
function listRoleOptions({ columnRoles }: BatchList, embossMode: EmbossMode): ColumnRole[] {
  const lastLineIndex = Math.max(
    ...TEXT_LINE_ROLES.map((role, index) => (columnRoles.includes(role) ? index : -1)),
  );
  const qrRoles: ColumnRole[] = embossMode === 'qr' ? ['qrPayload'] : [];
  return [...TEXT_LINE_ROLES.slice(0, lastLineIndex + 2), ...qrRoles, 'quantity', 'ignored'];
}

export function ColumnsSheet({ isOpen, onClose, list, embossMode, onChange }: ColumnsSheetProps) {
  const roleOptions = listRoleOptions(list, embossMode);
  const sampleRows = getDataRows(list).slice(0, SAMPLE_ROW_COUNT);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Columns"
      footer={<Button label="Done" onPress={onClose} />}
    >
      {list.rows.length > 0 && (
        <SwitchRow
          label="The first row is a header"
          description={list.rows[0].filter((cell) => cell !== '').join(' · ')}
          value={list.hasHeader}
          onChange={(hasHeader) => onChange({ ...list, hasHeader })}
        />
      )}
      {list.columnRoles.map((role, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          <View style={styles.heading}>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {getColumnName(list, columnIndex)}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={1} style={styles.samples}>
              {sampleRows.flatMap((cells) => cells[columnIndex] || []).join(' · ')}
            </Text>
          </View>
          <View role="radiogroup" aria-label={getColumnName(list, columnIndex)} style={styles.options}>
            {roleOptions.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={ROLE_LABELS[option]}
                isSelected={option === getEffectiveRole(role, embossMode)}
                onPress={() => onChange(setColumnRole(list, columnIndex, option))}
              />
            ))}
          </View>
        </View>
      ))}
      {list.columnRoles.length > 1 && (
        <Text variant="caption" color="secondary">
          Columns on the same line are joined with a space.
        </Text>
      )}
      {canSplitAtCommas(list) && (
        <Button
          variant="secondary"
          icon={Split}
          label="Split at the comma"
          onPress={() => onChange(splitAtCommas(list))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { maxWidth: '60%' },
  samples: { flex: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
