import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Banner, ConfirmSheet, TextField } from '../../design-system';
import { getErrorText } from '../../services/api/errorMessages';
import { deleteAccount } from '../../services/api/safety';

const CONFIRMATION_WORD = 'DELETE';

interface DeleteAccountSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Deletes the account after a typed confirmation. The sign-out that follows closes the sheet. */
export function DeleteAccountSheet({ isOpen, onClose }: DeleteAccountSheetProps) {
  return isOpen ? <DeletionForm onClose={onClose} /> : null;
}

function DeletionForm({ onClose }: Pick<DeleteAccountSheetProps, 'onClose'>) {
  const [typedWord, setTypedWord] = useState('');
  const deleting = useMutation({ mutationFn: deleteAccount });
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title="Delete your account?"
      message="You’ll be signed out and hidden right away. Your profile, posts, photos, messages and follows are erased within 24 hours. This can’t be undone."
      confirmLabel="Delete my account"
      cancelLabel="Keep my account"
      isDanger
      isLoading={deleting.isPending}
      isConfirmDisabled={typedWord.trim().toUpperCase() !== CONFIRMATION_WORD}
      onConfirm={() => deleting.mutate()}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {deleting.error && <Banner tone="warning" message={getErrorText(deleting.error)} />}
    </ConfirmSheet>
  );
}
