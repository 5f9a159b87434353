import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { DeliveryTarget } from '../../services/FileDelivery';

export const TARGET_BUTTONS: Record<DeliveryTarget, { label: string; verb: string; icon: LucideIcon }> = {
  share: { label: 'Save to device / Share', verb: 'Share', icon: Share },
  save: { label: 'Save to a folder', verb: 'Save', icon: FolderDown },
  download: { label: 'Save to device', verb: 'Save', icon: Download },
};
