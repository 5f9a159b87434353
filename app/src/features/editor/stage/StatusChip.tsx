import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { Sheet } from '../../../ui/Sheet';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useDocumentValue, useEditor } from '../EditorContext';
import { IssueList } from './IssueList';
import { getPrintStatus } from './printStatus';

const APPEARANCES = {
  checking: { icon: CircleDashed, tone: 'neutral', subtitle: undefined },
  unchecked: { icon: TriangleAlert, tone: 'amber', subtitle: 'You can still export it as it is.' },
  ready: { icon: CircleCheck, tone: 'green', subtitle: undefined },
  warning: { icon: TriangleAlert, tone: 'amber', subtitle: 'You can still export it as it is.' },
  error: { icon: CircleAlert, tone: 'red', subtitle: 'You can export once this is fixed.' },
} as const;

/** Says whether the design is ready to print, and opens the list of its issues. */
export const StatusChip = observer(function StatusChip() {
  const { document, view } = useEditor();
  const { kind, label } = useDocumentValue(getPrintStatus);
  const { icon, tone, subtitle } = APPEARANCES[kind];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  // An error announces its own message.
  useAnnouncement(kind === 'ready' || kind === 'warning' ? label : undefined);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Chip isFloating label={label} icon={icon} tone={tone} onPress={openSheet} />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={label} subtitle={subtitle}>
        <IssueList document={document} view={view} onClose={closeSheet} />
      </Sheet>
    </>
  );
});
