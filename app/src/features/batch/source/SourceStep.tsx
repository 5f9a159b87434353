import FileUp from 'lucide-react-native/icons/file-up';
import { observer } from 'mobx-react-lite';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../../AppContext';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { goBack } from '../../../ui/goBack';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { SPACING } from '../../../ui/theme';
import type { EditorDocument } from '../../editor/EditorDocument';
import { LabelStack } from './LabelStack';
import { RangeFields } from './RangeFields';
import { getSourceForm, type SourceForm, type SourceKind } from './SourceForm';

const KIND_OPTIONS: { value: SourceKind; label: string }[] = [
  { value: 'list', label: 'A list' },
  { value: 'range', label: 'Numbered' },
];

/** In a shorter window the illustration would push the list's field out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 720;

const NAME_EXAMPLE = 'Anna\nBen\nChloé';
const QR_EXAMPLE = 'Menu, example.com/menu\nDrinks, example.com/drinks';

export const SourceStep = observer(function SourceStep({ document }: { document: EditorDocument }) {
  const form = getSourceForm(document);
  const isQr = document.params.embossMode === 'qr';
  const hasRoomForIllustration =
    useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && form.fileError === null;
  return (
    <Screen
      title="Make many"
      onBack={goBack}
      footer={<Button label="Continue" disabled={!form.canSubmit} onPress={() => form.submit()} />}
    >
      {hasRoomForIllustration && <LabelStack model={document.preview.model} />}
      <View style={styles.introduction}>
        <Text variant="title" align="center">
          One design, a whole list
        </Text>
        <Text color="secondary" align="center">
          Each line becomes its own label, laid out on your print bed.
        </Text>
      </View>
      <Card style={styles.card}>
        <SegmentedControl
          label="Make labels from"
          options={KIND_OPTIONS}
          value={form.kind}
          onChange={(kind) => form.setKind(kind)}
        />
        {form.kind === 'list' ? (
          <ListFields form={form} isQr={isQr} />
        ) : (
          <RangeFields form={form} isQr={isQr} />
        )}
      </Card>
    </Screen>
  );
});

const ListFields = observer(function ListFields({ form, isQr }: { form: SourceForm; isQr: boolean }) {
  const { filePicker } = useServices();
  return (
    <>
      <TextField
        label="Type or paste your list"
        multiline
        autoCorrect={false}
        autoCapitalize={isQr ? 'none' : 'sentences'}
        placeholder={isQr ? QR_EXAMPLE : NAME_EXAMPLE}
        hint="One label a line, or cells from a spreadsheet."
        error={form.textError ?? undefined}
        value={form.text}
        onChangeText={(text) => form.setText(text)}
        style={styles.listInput}
      />
      {form.fileError !== null && (
        <Notice kind="error" title="Can’t use that file" message={form.fileError} />
      )}
      <Button
        variant="secondary"
        icon={FileUp}
        label="Open a CSV or text file"
        onPress={() => void form.importFile(filePicker)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  card: { gap: SPACING.md, padding: SPACING.md },
  listInput: { minHeight: 136 },
});
