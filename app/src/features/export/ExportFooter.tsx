import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { observer } from 'mobx-react-lite';
import { useStores } from '../../AppContext';
import type { DeliveryTarget } from '../../services/FileDelivery';
import { playHaptic } from '../../ui/haptics';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { DeliveryButtons } from './DeliveryButtons';
import type { ExportState, ExportStore, Upload } from './ExportStore';

const BUSY_LABELS: Partial<Record<ExportState['status'], string>> = {
  building: 'Checking the model…',
  writing: 'Writing the file…',
  delivering: 'Handing it over…',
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
      {state.status === 'writing' && <ProgressBar label="Writing the file" fraction={state.fraction} />}
      {state.status === 'blocked' && (
        <Notice kind="error" title="This can’t be exported yet" message={state.message} />
      )}
      {state.status === 'failed' && <Notice kind="error" title="Export failed" message={state.message} />}
      {state.status === 'done' && (
        <DoneNotice
          title={`${state.fileName} ${DONE_PHRASES[state.target]}`}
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

interface DoneNoticeProps {
  title: string;
  upload: Upload | null;
  designId: string | null;
}

const DoneNotice = observer(function DoneNotice({ title, upload, designId }: DoneNoticeProps) {
  const { library } = useStores().designs;
  useAnnouncement(title);
  if (upload && 'error' in upload) {
    return <Notice kind="warning" title={title} message={`No copy was uploaded. ${upload.error}`} />;
  }

  const job = upload && designId !== null ? library?.exports.getJob(designId, upload.jobId) : undefined;
  switch (job?.status) {
    case undefined:
      return <Notice kind="success" title={title} message="Open it in your slicer to print it." />;
    case 'waiting':
      return (
        <Notice
          kind="info"
          icon={CloudOff}
          title={title}
          message="A copy will upload when you’re back online."
        />
      );
    case 'uploading':
      return (
        <Notice kind="info" icon={CloudUpload} title={title} message="Uploading a copy to your account…" />
      );
    case 'done':
      return <Notice kind="success" title={title} message="A copy is stored with this design." />;
    case 'failed':
      return (
        <Notice
          kind="warning"
          title={title}
          message={`The copy did not upload. ${job.error ?? ''}`}
          action={{ label: 'Retry upload', onPress: () => void library?.sync.requestSync() }}
        />
      );
  }
});
