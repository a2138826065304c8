import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showErrorToast } from '../../../components/showErrorToast';
import { type Member, useMember } from '../../../contexts/AccountContext';
import { updatePublicProfile } from '../../../services/api/account';
import { LIMITS } from '../../../services/api/limits.generated';
import type { Schemas } from '../../../services/api/types';
import { getDisplayNameError } from '../../../utils/displayName';
import { countCharacters } from '../../../utils/text';

type ProfileDraft = Pick<Member['profile'], 'displayName' | 'bio' | 'photo'>;

/** Only edited fields are sent, so a save keeps what another device changed in the others. */
function getChanges(saved: ProfileDraft, draft: ProfileDraft): Schemas['ProfileChanges'] {
  const displayName = draft.displayName.trim();
  const bio = draft.bio.trim();
  return {
    ...(displayName !== saved.displayName && { displayName }),
    ...(bio !== saved.bio && { bio }),
    ...(draft.photo?.key !== saved.photo?.key && { photoKey: draft.photo?.key ?? null }),
  };
}

export function useProfileForm() {
  const { profile } = useMember();
  const [edits, setEdits] = useState<Partial<ProfileDraft>>({});
  const [isUploadingPhoto, setIsUploadingPhoto] = useState(false);
  const saving = useMutation({ mutationFn: updatePublicProfile, onError: showErrorToast });

  const draft: ProfileDraft = { ...profile, ...edits };
  const changes = getChanges(profile, draft);
  const isChanged = Object.keys(changes).length > 0;
  const nameError = getDisplayNameError(draft.displayName);
  const isBioTooLong = countCharacters(draft.bio) > LIMITS.bioMaxLength;

  return {
    draft,
    updateDraft: (edit: Partial<ProfileDraft>) => setEdits((current) => ({ ...current, ...edit })),
    setIsUploadingPhoto,
    nameError,
    bioError: isBioTooLong ? `Keep it to ${LIMITS.bioMaxLength} characters.` : null,
    canSave: isChanged && nameError === null && !isBioTooLong && !isUploadingPhoto,
    hasUnsavedChanges: (isChanged || isUploadingPhoto) && !saving.isSuccess,
    isSaving: saving.isPending,
    isSaved: saving.isSuccess,
    save: () => saving.mutate(changes),
  };
}
