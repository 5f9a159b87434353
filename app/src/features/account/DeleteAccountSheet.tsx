import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../AppContext';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { formatCount } from '../../ui/formatCount';

interface DeleteAccountSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

const CONFIRMATION_WORD = 'DELETE';

export const DeleteAccountSheet = observer(function DeleteAccountSheet({
  isOpen,
  onClose,
}: DeleteAccountSheetProps) {
  const { accountDeletion } = useStores();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Delete your account?"
      hasCloseButton={false}
      isDismissible={!accountDeletion.isDeleting}
    >
      <DeleteAccountForm onClose={onClose} />
    </Sheet>
  );
});

/** Its state is inside the sheet's portal, so that each keystroke reaches the field in the same render. */
const DeleteAccountForm = observer(function DeleteAccountForm({ onClose }: { onClose: () => void }) {
  const { accountDeletion, designs, network } = useStores();
  const { isDeleting, isUnfinished, error } = accountDeletion;
  const [typedWord, setTypedWord] = useState('');
  // Fixed at opening, because the library is gone while the sheet slides away.
  const [designCount] = useState(designs.library?.records.length ?? 0);
  const subject = designCount === 0 ? 'Your account' : `Your account, ${formatCount(designCount, 'design')}`;
  const isConfirmed = typedWord.trim() === CONFIRMATION_WORD;

  function keepAccount() {
    accountDeletion.keepAccount();
    onClose();
  }

  return (
    <>
      <Text color="secondary">
        {subject} and all exported files will be removed from our server and this device. This can’t be
        undone.
      </Text>
      {error !== null && (
        <Notice
          kind="error"
          title="Deletion didn’t finish"
          message={`${error}. Some of your designs may already be gone. Try again to finish.`}
        />
      )}
      {error === null && !network.isOnline && (
        <Notice kind="warning" title="You’re offline" message="Reconnect to delete your account." />
      )}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedWord}
        onChangeText={setTypedWord}
        editable={!isDeleting}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <View style={styles.buttons}>
        <Button
          label={getConfirmLabel(isDeleting, isUnfinished)}
          variant="danger"
          isBusy={isDeleting}
          disabled={!isConfirmed || !network.isOnline}
          onPress={() => void accountDeletion.deleteAccount()}
        />
        <Button label="Keep my account" variant="secondary" disabled={isDeleting} onPress={keepAccount} />
      </View>
    </>
  );
});

function getConfirmLabel(isDeleting: boolean, isUnfinished: boolean): string {
  if (isDeleting) return 'Deleting…';
  return isUnfinished ? 'Finish deleting' : 'Delete my account and data';
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
