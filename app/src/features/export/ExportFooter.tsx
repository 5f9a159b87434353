import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import type { DeliveryTarget } from '../../services/FileDelivery';
import { Button } from '../../ui/Button';
import { playHaptic } from '../../ui/haptics';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { SPACING } from '../../ui/theme';
import { DeliveryButtons } from './DeliveryButtons';
import { DoneNotice } from './DoneNotice';
import type { ExportState, ExportStore } from './ExportStore';

const BUSY_LABELS: Partial<Record<ExportState['status'], string>> = {
  building: 'Checking the model…',
  writing: 'Writing the file…',
  delivering: 'Sending the file…',
};

/** A share sheet does not report whether the user sent the file, so its wording claims nothing. */
const DONE_PHRASES: Record<DeliveryTarget, string> = {
  share: 'is ready',
  save: 'is saved',
  download: 'is saved',
};

interface ExportFooterProps {
  store: ExportStore;
  designId: string | null;
}

/** The state of the export, above its buttons. */
export const ExportFooter = observer(function ExportFooter({ store, designId }: ExportFooterProps) {
  const { state } = store;

  async function exportTo(target: DeliveryTarget) {
    await store.exportTo(target);
    if (store.state.status === 'done') playHaptic('success');
    if (store.state.status === 'failed') playHaptic('error');
  }

  return (
    <>
      {state.status === 'writing' && (
        <View style={styles.progress}>
          <View style={styles.progressBar}>
            <ProgressBar label="Writing the file" fraction={state.fraction} />
          </View>
          <Button variant="plain" size="small" label="Cancel" onPress={() => store.cancelWriting()} />
        </View>
      )}
      {state.status === 'blocked' && (
        <Notice kind="error" title="This can’t be exported yet" message={state.message} />
      )}
      {state.status === 'failed' && <Notice kind="error" title="Export failed" message={state.message} />}
      {state.status === 'done' && (
        <DoneNotice
          title={`${state.fileName} ${DONE_PHRASES[state.target]}`}
          fileName={state.fileName}
          upload={store.upload}
          designId={designId}
        />
      )}
      <DeliveryButtons
        busyLabel={BUSY_LABELS[state.status]}
        isDisabled={state.status === 'blocked'}
        onPress={(target) => void exportTo(target)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progressBar: { flex: 1 },
});
