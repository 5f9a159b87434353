import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { Tone } from '../../../ui/theme';

export interface DesignAction {
  name: 'rename' | 'duplicate' | 'delete';
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

/** What a row can ask of the list. */
export type RowCommand = DesignAction['name'] | 'open' | 'showMenu';

const DELETE_ACTION: DesignAction = { name: 'delete', label: 'Delete', icon: Trash, tone: 'red' };

const ALL_ACTIONS: DesignAction[] = [
  { name: 'rename', label: 'Rename', icon: Pencil, tone: 'neutral' },
  { name: 'duplicate', label: 'Duplicate', icon: Copy, tone: 'blue' },
  DELETE_ACTION,
];

/** The actions that a swipe, the menu and a screen reader offer. */
export function listDesignActions(isReadable: boolean): DesignAction[] {
  return isReadable ? ALL_ACTIONS : [DELETE_ACTION];
}
