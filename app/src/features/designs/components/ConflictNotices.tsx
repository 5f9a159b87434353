import Copy from 'lucide-react-native/icons/copy';
import { observer } from 'mobx-react-lite';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useStores } from '../../../AppContext';
import { Notice } from '../../../ui/Notice';
import type { Conflict } from '../design/design';
import type { DesignLibrary } from '../DesignLibrary';
import type { DesignRecord } from '../storage/designRecord';

interface ConflictNoticesProps {
  /** Limits the notices to this design and its copies. */
  designId?: string;
  style?: StyleProp<ViewStyle>;
}

const CONFLICT_TEXTS: Record<Conflict['cause'], { title: string; subject: string }> = {
  edited: { title: 'Edited on two devices', subject: 'The newer version kept its name. The other' },
  deleted: { title: 'Deleted on another device', subject: 'It had changes that hadn’t synced, so it' },
  unreadable: { title: 'The online version can’t be opened', subject: 'The last version that can' },
};

/** Tells the user what sync did to keep their work, until they dismiss it. */
export const ConflictNotices = observer(function ConflictNotices({ designId, style }: ConflictNoticesProps) {
  const { library } = useStores().designs;
  if (!library) return null;

  const isRelevant = ({ id }: DesignRecord) =>
    designId === undefined || id === designId || library.getDesign(id)?.conflict?.designId === designId;
  const records = library.records.filter((record) => record.notice !== null && isRelevant(record));
  if (records.length === 0) return null;

  const dismissNotices = () => records.forEach(({ id }) => library.dismissNotice(id));
  return (
    <View style={style}>
      <Notice
        kind="info"
        icon={Copy}
        {...describeNotices(library, records)}
        action={{ label: 'Got it', onPress: dismissNotices }}
      />
    </View>
  );
});

function describeNotices(
  library: DesignLibrary,
  records: DesignRecord[],
): { title: string; message: string } {
  if (records.length > 1) {
    return {
      title: `${records.length} designs were changed on two devices`,
      message: 'Nothing was lost. Where two versions differed, the older is kept with “(copy)” in its name.',
    };
  }
  const [{ id, name, notice }] = records;
  if (notice === 'restored') {
    return { title: `“${name}” is back`, message: 'It was edited on another device, so it wasn’t deleted.' };
  }
  const { title, subject } = CONFLICT_TEXTS[library.getDesign(id)?.conflict?.cause ?? 'edited'];
  return { title, message: `${subject} is kept as “${name}”.` };
}
