import { observer } from 'mobx-react-lite';
import { useStores } from '../../AppContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { formatCount } from '../../ui/formatCount';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Warns of unsynced changes. They can finish syncing while the sheet is open. */
export const SignOutSheet = observer(function SignOutSheet({ isOpen, onClose }: SignOutSheetProps) {
  const { session, designs } = useStores();
  const unsyncedCount = designs.library?.unsyncedCount ?? 0;
  const texts =
    unsyncedCount === 0
      ? {
          title: 'Everything has synced',
          message: 'Your designs are in your account.',
          confirmLabel: 'Sign out',
        }
      : {
          title: `${formatCount(unsyncedCount, 'change')} not synced yet`,
          message:
            'Unsynced changes stay on this device, and sync the next time you sign in here. Until then, your other devices won’t have them.',
          confirmLabel: 'Sign out anyway',
        };
  return (
    <ConfirmSheet
      {...texts}
      isOpen={isOpen}
      cancelLabel="Stay signed in"
      onConfirm={() => void session.signOut()}
      onCancel={onClose}
    />
  );
});
