import type { BatchList } from '@label-designer/generator/batch/batchList';
import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListRestart from 'lucide-react-native/icons/list-restart';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { useStores } from '../../../AppContext';
import { Button } from '../../../ui/Button';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { goBack } from '../../../ui/goBack';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import type { EditorDocument } from '../../editor/EditorDocument';
import { formatCount } from '../../../ui/formatCount';
import { useDisposable } from '../useDisposable';
import { ListStore } from './ListStore';
import { RowList } from './RowList';

export function ListStep({ document, list }: { document: EditorDocument; list: BatchList }) {
  const { fonts, printer } = useStores();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const store = useDisposable(
    useCallback(
      () => new ListStore({ document, fonts, getPrinter: () => printer.printer }),
      [document, fonts, printer],
    ),
  );

  return (
    <Screen
      title="Make many"
      onBack={goBack}
      isScrollable={false}
      action={
        <IconButton icon={ListRestart} label="Start a new list" onPress={() => setIsConfirmingReset(true)} />
      }
      footer={store && <ArrangeButton store={store} />}
    >
      {store && <RowList document={document} list={list} store={store} />}
      <ConfirmSheet
        isOpen={isConfirmingReset}
        title="Start a new list?"
        message="This list will be removed. Your design stays as it is."
        confirmLabel="Remove this list"
        isDestructive
        onConfirm={() => document.setBatchList(null)}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </Screen>
  );
}

const ArrangeButton = observer(function ArrangeButton({ store }: { store: ListStore }) {
  const errorCount = store.errorRows.length;
  if (errorCount > 0) {
    return <Button disabled label={`Fix ${formatCount(errorCount, 'row')} to continue`} onPress={openBeds} />;
  }
  return (
    <Button
      icon={LayoutGrid}
      label={`Arrange ${formatCount(store.labelCount, 'label')}`}
      disabled={store.labelCount === 0 || store.isOverLimit}
      onPress={openBeds}
    />
  );
});

function openBeds(): void {
  router.navigate('/batch/beds');
}
