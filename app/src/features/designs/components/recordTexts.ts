import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { Tone } from '../../../ui/theme';
import type { SyncState } from '../design/design';
import type { UnreadableCause } from '../design/designJson';

export const SYNC_STATUSES: Record<SyncState, { label: string; icon: LucideIcon; tone: Tone }> = {
  local: { label: 'Pending', icon: Clock, tone: 'amber' },
  syncing: { label: 'Syncing', icon: RefreshCw, tone: 'blue' },
  synced: { label: 'Synced', icon: CloudCheck, tone: 'green' },
  failed: { label: 'Couldn’t sync', icon: CloudAlert, tone: 'red' },
};

export const UNREADABLE_TEXTS: Record<UnreadableCause, { summary: string; explanation: string }> = {
  newer: {
    summary: 'Update the app to open it',
    explanation: 'This design was saved by a newer version of the app. It stays as it is until you update.',
  },
  corrupt: {
    summary: 'Damaged, can’t be opened',
    explanation:
      'This design’s file is damaged. It is left as it is, and your other designs aren’t affected.',
  },
};
