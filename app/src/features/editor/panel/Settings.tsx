import { router } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { observer } from 'mobx-react-lite';
import { memo } from 'react';
import { Keyboard } from 'react-native';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { RADIUS } from '../../../ui/theme';
import { useEditor } from '../EditorContext';
import { SavingNotices } from '../saving/SavingNotices';
import { ColorsSection } from '../sections/colors/ColorsSection';
import { MountingSection } from '../sections/MountingSection';
import { ShapeSection } from '../sections/ShapeSection';
import { StructureSection } from '../sections/StructureSection';
import { TextSection } from '../sections/text/TextSection';

export const Settings = memo(function Settings() {
  return (
    <>
      <SavingNotices />
      <TextSection />
      <ShapeSection />
      <MountingSection />
      <StructureSection />
      <ColorsSection />
      <BatchRow />
    </>
  );
});

const BatchRow = observer(function BatchRow() {
  const { document } = useEditor();
  const hasList = (document.batchList?.rows.length ?? 0) > 0;

  function openBatch() {
    Keyboard.dismiss();
    router.navigate('/batch');
  }

  return (
    <Card style={{ borderRadius: RADIUS.md }}>
      <ListRow
        icon={CopyPlus}
        title="Make many"
        description={hasList ? 'Continue with your list.' : 'Paste a list, get a full print bed.'}
        onPress={openBatch}
      />
    </Card>
  );
});
