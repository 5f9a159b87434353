import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useStores } from '../../../AppContext';
import { Notice } from '../../../ui/Notice';
import type { DesignLibrary } from '../DesignLibrary';

interface SyncNoticeProps {
  library: DesignLibrary;
  style: StyleProp<ViewStyle>;
}

/** Says why the list may be out of date. Renders nothing while sync works. */
export const SyncNotice = observer(function SyncNotice({ library, style }: SyncNoticeProps) {
  const { network, accountDeletion } = useStores();
  const { passError } = library.sync;

  function renderNotice() {
    if (accountDeletion.isUnfinished) {
      return (
        <Notice
          kind="warning"
          title="Sync is paused"
          message="Deleting your account didn’t finish. Open Account to finish it or to keep your account."
        />
      );
    }
    if (!network.isOnline) {
      return (
        <Notice
          kind="info"
          icon={CloudOff}
          title="You’re offline"
          message="Your designs are kept on this device and sync when you reconnect."
        />
      );
    }
    if (passError === null || library.records.length === 0) return null;
    return (
      <Notice
        kind="warning"
        icon={CloudOff}
        title={passError}
        message="The designs below are safe on this device."
        action={{ label: 'Try again', onPress: () => void library.sync.requestSync() }}
      />
    );
  }

  const notice = renderNotice();
  return notice && <View style={style}>{notice}</View>;
});
