import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { observer } from 'mobx-react-lite';
import { useStores } from '../../AppContext';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { Upload } from './ExportStore';

interface DoneNoticeProps {
  title: string;
  fileName: string;
  upload: Upload | null;
  designId: string | null;
}

/** Names the delivered file, and follows its upload if the design is saved. */
export const DoneNotice = observer(function DoneNotice({
  title,
  fileName,
  upload,
  designId,
}: DoneNoticeProps) {
  const { library } = useStores().designs;
  useAnnouncement(title);
  if (upload && 'error' in upload) {
    return <Notice kind="warning" title={title} message={`No copy was uploaded. ${upload.error}`} />;
  }

  const job = upload && designId !== null ? library?.exports.getJob(designId, upload.jobId) : undefined;
  switch (job?.status) {
    case undefined:
      return (
        <Notice
          kind="success"
          title={title}
          message={
            fileName.endsWith('.zip')
              ? 'Unzip it, then open what’s inside.'
              : 'Open it in your slicer to print it.'
          }
        />
      );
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
