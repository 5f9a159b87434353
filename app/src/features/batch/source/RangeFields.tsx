import { ListError } from '@label-designer/generator/batch/ListError';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../../ui/FieldError';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { SPACING } from '../../../ui/theme';
import { formatCount } from '../../../ui/formatCount';
import type { SourceForm } from './SourceForm';

const BOUND_FIELDS = [
  { field: 'first', label: 'From' },
  { field: 'last', label: 'To' },
] as const;

function describeRows(rows: string[][]): string {
  const texts = rows.map(([text]) => text);
  const examples =
    texts.length > 3 ? `${texts[0]}, ${texts[1]} … ${texts[texts.length - 1]}` : texts.join(', ');
  return `${formatCount(rows.length, 'label')}: ${examples}`;
}

export const RangeFields = observer(function RangeFields({
  form,
  isQr,
}: {
  form: SourceForm;
  isQr: boolean;
}) {
  const { range, rangeResult } = form;
  const isHalfTyped = range.first === '' || range.last === '';
  return (
    <>
      <View style={styles.row}>
        <View style={styles.prefix}>
          <TextField
            label="Text"
            value={range.prefix}
            onChangeText={(prefix) => form.updateRange({ prefix })}
          />
        </View>
        {BOUND_FIELDS.map(({ field, label }) => (
          <View key={field} style={styles.bound}>
            <TextField
              label={label}
              inputMode="numeric"
              selectTextOnFocus
              value={range[field]}
              onChangeText={(digits) => form.updateRange({ [field]: digits })}
            />
          </View>
        ))}
      </View>
      {isQr && (
        <TextField
          label="Link before the number"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          placeholder="example.com/order?table="
          hint="Leave it empty to give every label this design’s code."
          value={range.linkPrefix}
          onChangeText={(linkPrefix) => form.updateRange({ linkPrefix })}
        />
      )}
      {rangeResult instanceof ListError && !isHalfTyped ? (
        <FieldError message={rangeResult.message} />
      ) : (
        <Text variant="caption" color="secondary">
          {rangeResult instanceof ListError ? rangeResult.message : describeRows(rangeResult.rows)}
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  prefix: { flex: 2 },
  bound: { flex: 1 },
});
