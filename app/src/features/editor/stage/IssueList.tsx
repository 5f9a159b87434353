import type { DesignIssue } from '@label-designer/generator/design/issue';
import { router } from 'expo-router';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Printer from 'lucide-react-native/icons/printer';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useStores } from '../../../AppContext';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { createThemedStyles, RADIUS, SPACING } from '../../../ui/theme';
import { createFixAction } from '../controls/createFixAction';
import { Hint } from '../controls/Hint';
import type { EditorContextValue } from '../EditorContext';
import { SECTION_BY_FIELD } from '../sections/sectionFields';
import { BuildFailureNotice } from './BuildFailureNotice';
import { getPrintStatus } from './printStatus';

interface IssueListProps extends Pick<EditorContextValue, 'document' | 'view'> {
  onClose: () => void;
}

/** The document's errors or, if it has none, its print warnings. */
export const IssueList = observer(function IssueList({ document, view, onClose }: IssueListProps) {
  const styles = useStyles();
  const { printer } = useStores();
  const { preview, printCheck } = document;
  const { kind } = getPrintStatus(document);
  const issues = kind === 'error' ? preview.errors : (printCheck.warnings ?? []);

  function showField({ field }: DesignIssue) {
    view.setOpenSection(SECTION_BY_FIELD[field]);
    onClose();
  }

  function openPrinter() {
    onClose();
    router.navigate('/printer');
  }

  return (
    <View style={styles.list}>
      {preview.hasFailed && <BuildFailureNotice preview={preview} />}
      {kind === 'unchecked' && (
        <Notice
          kind="warning"
          title="The print check didn’t finish"
          action={{ label: 'Try again', onPress: () => printCheck.retry() }}
        />
      )}
      {kind === 'ready' && (
        <Notice
          kind="success"
          title="Nothing to fix"
          message="It fits your bed, the letters suit your nozzle and they stand out from the base."
        />
      )}
      {issues.map((issue) => (
        <Notice
          key={issue.message}
          kind={kind === 'error' ? 'error' : 'warning'}
          title={issue.message}
          action={
            createFixAction(document, issue) ?? { label: 'Show the setting', onPress: () => showField(issue) }
          }
        />
      ))}
      {kind === 'warning' && Boolean(printCheck.marks?.length) && (
        <Hint icon={Highlighter}>The spots are marked on the model.</Hint>
      )}
      <View style={styles.printer}>
        <ListRow
          icon={Printer}
          title="My printer"
          description={`${printer.name} · ${printer.printer.nozzleMm} mm nozzle`}
          onPress={openPrinter}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.md },
  printer: { borderRadius: RADIUS.md, borderWidth: 1, borderColor: colors.divider },
}));
