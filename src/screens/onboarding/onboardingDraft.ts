import { create } from 'zustand';
import type { Schemas } from '../../services/api/types';
import { onSignOut } from '../../services/auth/authSession';

interface OnboardingDraft {
  displayName: string;
  photo: Schemas['MediaRef'] | null;
  birthYearText: string;
  hasHadBirthday: boolean;
  /** Set when the server, whose year can differ from the phone's, asked for the confirmation. */
  isBirthdayRequested: boolean;
  hasAcceptedTerms: boolean;
  interestIds: string[];
}

/** The answers of all three steps, so that going back loses none of them. */
export const useOnboardingDraft = create<OnboardingDraft>(() => ({
  displayName: '',
  photo: null,
  birthYearText: '',
  hasHadBirthday: false,
  isBirthdayRequested: false,
  hasAcceptedTerms: false,
  interestIds: [],
}));

export const updateDraft = useOnboardingDraft.setState;

onSignOut(() => updateDraft(useOnboardingDraft.getInitialState()));
