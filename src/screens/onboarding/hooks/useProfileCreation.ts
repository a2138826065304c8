import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../../../components/showErrorToast';
import { haptics } from '../../../design-system';
import { createProfile } from '../../../services/api/account';
import { hasErrorCode } from '../../../services/api/ApiError';
import { updateDraft, useOnboardingDraft } from '../onboardingDraft';

function saveDraft(): Promise<void> {
  const draft = useOnboardingDraft.getState();
  return createProfile({
    displayName: draft.displayName.trim(),
    photoKey: draft.photo?.key,
    birthYear: Number(draft.birthYearText),
    hasHadBirthday: draft.hasHadBirthday,
    interestIds: draft.interestIds,
    acceptedTerms: true,
  });
}

/** On success the account gains a profile, which replaces the onboarding screens with the tabs. */
export function useProfileCreation(onAgeRejected: () => void) {
  return useMutation({
    mutationFn: saveDraft,
    onSuccess: haptics.success,
    onError: (error) => {
      showErrorToast(error);
      const isBirthdayRequested = hasErrorCode(error, 'age_confirmation_required');
      if (isBirthdayRequested) updateDraft({ isBirthdayRequested });
      if (isBirthdayRequested || hasErrorCode(error, 'underage')) onAgeRejected();
    },
  });
}
