import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { createThemedStyles, RADIUS } from '../../../ui/theme';
import type { DesignLibrary } from '../DesignLibrary';
import type { DesignRecord } from '../storage/designRecord';
import { listDesignActions, type RowCommand } from './designActions';
import { UNREADABLE_TEXTS } from './recordTexts';

interface DesignMenuProps {
  library: DesignLibrary;
  record: DesignRecord;
  onCommand: (command: RowCommand, designId: string) => void;
}

export const DesignMenu = observer(function DesignMenu({ library, record, onCommand }: DesignMenuProps) {
  const styles = useStyles();
  const parseResult = library.repository.parseBody(record);
  const unreadableTexts = parseResult.ok ? null : UNREADABLE_TEXTS[parseResult.cause];
  const syncError = library.getSyncState(record.id) === 'failed' ? library.sync.getError(record.id) : null;

  return (
    <>
      {unreadableTexts && (
        <Notice kind="warning" title={unreadableTexts.summary} message={unreadableTexts.explanation} />
      )}
      {syncError !== null && <Notice kind="warning" title={syncError} message="It is safe on this device." />}
      <View style={styles.outline}>
        <ListGroup>
          {listDesignActions(parseResult.ok).map(({ name, label, icon }) => (
            <ListRow
              key={name}
              title={label}
              icon={icon}
              tone={name === 'delete' ? 'red' : undefined}
              trailing={null}
              onPress={() => onCommand(name, record.id)}
            />
          ))}
        </ListGroup>
      </View>
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  outline: { borderWidth: 1, borderColor: colors.divider, borderRadius: RADIUS.lg, overflow: 'hidden' },
}));
