import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStores } from '../../../AppContext';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { formatCount } from '../../../ui/formatCount';
import { goBack } from '../../../ui/goBack';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useRequireSignIn } from '../../auth/useRequireSignIn';
import type { EditorDocument } from '../../editor/EditorDocument';
import { ExportSheet } from '../../export/ExportSheet';
import { formatWeight } from '../../export/formatQuantities';
import type { BedsStore, PlannedBatch } from './BedsStore';
import { computeBatchTotals, createBatchSource } from './createBatchSource';

export const BedsPanel = observer(function BedsPanel({ store }: { store: BedsStore }) {
  const { state } = store;
  switch (state.status) {
    case 'building':
      return (
        <PanelLayout
          title="Building your labels…"
          caption={`${Math.round(state.fraction * 100)}% done`}
          button={<Button variant="secondary" label="Cancel" onPress={goBack} />}
        >
          <ProgressBar label="Building your labels" fraction={state.fraction} />
        </PanelLayout>
      );
    case 'blocked':
      return (
        <PanelLayout title="Not ready yet" button={<Button label="Back to the list" onPress={goBack} />}>
          <Notice kind="error" title={state.message} />
          <PrinterRow />
        </PanelLayout>
      );
    case 'failed':
      return (
        <PanelLayout
          title="Not ready yet"
          button={<Button label="Try again" onPress={() => void store.build()} />}
        >
          <Notice kind="error" title="The labels could not be built" message="Your list is unchanged." />
        </PanelLayout>
      );
    case 'ready':
      return <ReadyPanel store={store} batch={state.batch} />;
  }
});

const ReadyPanel = observer(function ReadyPanel({ store, batch }: { store: BedsStore; batch: PlannedBatch }) {
  const requireSignIn = useRequireSignIn();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const prepareSource = useCallback(
    (document: EditorDocument) => Promise.resolve(createBatchSource(document.name, batch)),
    [batch],
  );
  const { plan, sampleModel } = batch;
  const { labelCount, weightGrams } = computeBatchTotals(plan);
  const title = `${formatCount(labelCount, 'label')} on ${formatCount(plan.beds.length, 'bed')}`;
  const files = plan.beds.length === 1 ? 'One file' : 'One file per bed, zipped';
  useAnnouncement(title);

  return (
    <PanelLayout
      title={title}
      caption={`${files} · up to ${formatWeight(weightGrams)} of PLA`}
      button={
        <Button
          icon={Share}
          label="Export"
          onPress={() => requireSignIn('export', () => setIsExportOpen(true))}
        />
      }
    >
      {store.warnings.map(({ message }) => (
        <Notice key={message} kind="warning" title="Check before printing" message={message} />
      ))}
      {plan.isPrimeTowerMissing && (
        <Notice
          kind="warning"
          title="No room for a prime tower"
          message="Make the design smaller, or turn the tower off in your slicer."
        />
      )}
      <PrinterRow hasPrimeTower={plan.layout.primeTower !== null} />
      <ExportSheet
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}
        subject={{ prepareSource, subtitle: title, model: sampleModel, warnings: store.warnings }}
      />
    </PanelLayout>
  );
});

const PrinterRow = observer(function PrinterRow({ hasPrimeTower = false }: { hasPrimeTower?: boolean }) {
  const { printer } = useStores();
  return (
    <Card>
      <ListRow
        icon={Printer}
        title={printer.name}
        description={hasPrimeTower ? 'Put the prime tower at the back right' : 'My printer'}
        onPress={() => router.push('/printer')}
      />
    </Card>
  );
});

interface PanelLayoutProps {
  title: string;
  caption?: string;
  button: ReactNode;
  children: ReactNode;
}

function PanelLayout({ title, caption, button, children }: PanelLayoutProps) {
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.titles}>
          <Text variant="title">{title}</Text>
          {caption !== undefined && <Text color="secondary">{caption}</Text>}
        </View>
        {children}
      </ScrollView>
      <View style={styles.footer}>{button}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
  titles: { gap: 2, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
