import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import PrinterIcon from 'lucide-react-native/icons/printer';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useStores } from '../../AppContext';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DeletionNotice } from './DeletionNotice';
import { GuestCard, MakerCard } from './ProfileCards';
import { SignOutSheet } from './SignOutSheet';

export const AccountScreen = observer(function AccountScreen() {
  const { session, designs, printer } = useStores();
  const { user } = session;
  const { library } = designs;
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  if (!user && openSheet !== null) closeSheet();

  function requestSignOut() {
    if (library && library.unsyncedCount > 0) setOpenSheet('signOut');
    else void session.signOut();
  }

  return (
    <Screen title="Account">
      {openSheet === null && <DeletionNotice onFinish={() => setOpenSheet('deleteAccount')} />}
      {user && library ? <MakerCard email={user.email} library={library} /> : <GuestCard />}
      <ListGroup>
        <ListRow
          icon={PrinterIcon}
          title="My printer"
          description={printer.summary}
          onPress={() => router.push('/printer')}
        />
        <ListRow icon={ScrollText} title="Fonts and licences" onPress={() => router.push('/licences')} />
        {user && <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={requestSignOut} />}
      </ListGroup>
      {user && (
        <ListGroup>
          <ListRow
            icon={Trash}
            title="Delete my account and data"
            tone="red"
            onPress={() => setOpenSheet('deleteAccount')}
          />
        </ListGroup>
      )}
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isOpen={openSheet === 'deleteAccount'} onClose={closeSheet} />
    </Screen>
  );
});
