import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from './theme';

export const STATUS_KINDS = {
  error: { tone: 'red', icon: CircleAlert },
  warning: { tone: 'amber', icon: TriangleAlert },
  info: { tone: 'blue', icon: Info },
  success: { tone: 'green', icon: CircleCheck },
} satisfies Record<string, { tone: Tone; icon: LucideIcon }>;

export type StatusKind = keyof typeof STATUS_KINDS;
