import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { DesignLibrary } from '../DesignLibrary';
import { formatUpdatedAt } from '../formatUpdatedAt';
import type { DesignRecord } from '../storage/designRecord';
import { listDesignActions, type RowCommand } from './designActions';
import { RecordPicture } from './RecordPicture';
import { SYNC_STATUSES, UNREADABLE_TEXTS } from './recordTexts';
import { RetryButton } from './RetryButton';
import { ROW_GAP } from './rowLayout';
import { SwipeActions } from './SwipeActions';

interface DesignRowProps {
  library: DesignLibrary;
  record: DesignRecord;
  currentTime: number;
  onCommand: (command: RowCommand, designId: string) => void;
  /** Called when the row starts to reveal its actions. */
  onSwipe: (row: SwipeableMethods | null) => void;
}

const CONFLICT_COPY_LABEL = 'Conflict copy';

export const DesignRow = observer(function DesignRow({
  library,
  record,
  currentTime,
  onCommand,
  onSwipe,
}: DesignRowProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const parseResult = library.repository.parseBody(record);
  const actions = listDesignActions(parseResult.ok);
  const syncState = library.getSyncState(record.id);
  const status = parseResult.ok ? SYNC_STATUSES[syncState] : null;
  const detail = parseResult.ok
    ? formatUpdatedAt(record.updatedAt, currentTime)
    : UNREADABLE_TEXTS[parseResult.cause].summary;
  const isConflictCopy = parseResult.ok && parseResult.design.conflict !== null;
  const labelParts = [record.name, isConflictCopy && CONFLICT_COPY_LABEL, detail, status?.label];

  function runCommand(command: RowCommand) {
    onSwipe(null);
    onCommand(command, record.id);
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipe(swipeable.current)}
      renderRightActions={() => <SwipeActions actions={actions} onPress={runCommand} />}
      containerStyle={styles.card}
      childrenContainerStyle={styles.row}
    >
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = actions.find(({ name }) => name === nativeEvent.actionName);
          if (action) runCommand(action.name);
        }}
        onPress={() => runCommand('open')}
        onLongPress={() => runCommand('showMenu')}
        style={styles.main}
      >
        <RecordPicture parseResult={parseResult} />
        <View style={styles.texts}>
          <Text variant="headline" numberOfLines={2}>
            {record.name}
          </Text>
          <View style={styles.details}>
            <Text variant="caption" color="secondary">
              {detail}
            </Text>
            {status && (
              <View style={styles.status}>
                <Icon icon={status.icon} color={tones[status.tone].label} size={15} />
                <Text variant="captionStrong" color={status.tone}>
                  {status.label}
                </Text>
              </View>
            )}
            {isConflictCopy && <Badge label={CONFLICT_COPY_LABEL} tone="blue" />}
          </View>
        </View>
      </Touchable>
      {syncState === 'failed' && (
        <RetryButton designName={record.name} onPress={() => void library.sync.requestSync()} />
      )}
      <IconButton
        icon={EllipsisVertical}
        label={`More actions for ${record.name}`}
        variant="plain"
        onPress={() => runCommand('showMenu')}
      />
    </Swipeable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginBottom: ROW_GAP, borderRadius: RADIUS.lg, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
}));
