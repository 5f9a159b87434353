import type { DesignIssue } from '@label-designer/generator/design/issue';
import { playHaptic } from '../../../ui/haptics';
import type { EditorDocument } from '../EditorDocument';

/** Returns the label and handler of the button that applies the issue's fix, if it has one. */
export function createFixAction(document: EditorDocument, { fix }: DesignIssue) {
  return (
    fix && {
      label: fix.label,
      onPress: () => {
        document.update(fix.patch);
        playHaptic('success');
      },
    }
  );
}
