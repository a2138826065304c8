import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showErrorToast } from '../../../components/showErrorToast';
import { useMember } from '../../../contexts/AccountContext';
import { updateInterests } from '../../../services/api/account';

export function useInterestsForm() {
  const { profile } = useMember();
  const [initialIds] = useState(() => profile.interests.map((interest) => interest.id));
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const saving = useMutation({ mutationFn: updateInterests, onError: showErrorToast });
  const isChanged =
    selectedIds.length !== initialIds.length || selectedIds.some((id) => !initialIds.includes(id));

  return {
    initialIds,
    selectedIds,
    setSelectedIds,
    hasUnsavedChanges: isChanged && !saving.isSuccess,
    isSaving: saving.isPending,
    isSaved: saving.isSuccess,
    save: () => saving.mutate(selectedIds),
  };
}
