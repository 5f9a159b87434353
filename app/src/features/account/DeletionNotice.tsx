import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useStores } from '../../AppContext';
import { Notice } from '../../ui/Notice';

/** Reports how an account deletion ended, or offers to finish one that was interrupted. */
export const DeletionNotice = observer(function DeletionNotice({ onFinish }: { onFinish: () => void }) {
  const { accountDeletion, session } = useStores();
  const { outcome, error, isDeleting, isUnfinished } = accountDeletion;
  const isSignedIn = session.user !== null;

  // The next person to sign in and out must not read that their account was deleted.
  useEffect(() => {
    if (isSignedIn && outcome !== null) accountDeletion.dismissOutcome();
  }, [accountDeletion, isSignedIn, outcome]);

  if (isDeleting) return <Notice kind="info" title="Deleting your account…" />;
  if (isUnfinished) {
    return (
      <Notice
        kind="error"
        title="Deletion didn’t finish"
        message="Your designs don’t sync until you finish deleting your account or choose to keep it."
        action={{ label: 'Finish or keep', onPress: onFinish }}
      />
    );
  }
  if (isSignedIn) return null;
  if (error !== null) {
    return (
      <Notice
        kind="error"
        title="Deletion didn’t finish"
        message={`${error}. Sign in or restart the app to finish.`}
      />
    );
  }
  if (outcome === null) return null;

  const action = { label: 'Got it', onPress: () => accountDeletion.dismissOutcome() };
  return outcome === 'deleted' ? (
    <Notice
      kind="success"
      title="Your account has been deleted"
      message="Your designs and exported files are gone from our server and this device."
      action={action}
    />
  ) : (
    <Notice
      kind="warning"
      title="Your designs and files have been deleted"
      message="We couldn’t confirm that the account itself is gone. If you can still sign in, delete it again."
      action={action}
    />
  );
});
