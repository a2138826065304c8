import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { type Member, useMember } from '../../../contexts/AccountContext';
import { showToast } from '../../../design-system';
import {
  accountQueryOptions,
  updateProfile,
  updatePublicProfile,
} from '../../../services/api/account';
import { getErrorText } from '../../../services/api/errorMessages';

type Profile = Member['profile'];
type SwitchName = {
  [Name in keyof Profile]: Profile[Name] extends boolean ? Name : never;
}[keyof Profile];
type PreferenceChanges = Partial<Pick<Profile, SwitchName | 'dmPolicy'>>;

const MUTATION_KEY = ['preferences'];

function savePreferences(changes: PreferenceChanges): Promise<void> {
  return 'isAnonymous' in changes ? updatePublicProfile(changes) : updateProfile(changes);
}

/**
 * The account context updates one task after a save ends, and a render in between would show the
 * old value again. The query is read during the render, so it agrees with the pending changes.
 */
function useSavedProfile(): Profile {
  const member = useMember();
  const { data: account } = useQuery(accountQueryOptions);
  return account && 'profile' in account && account.profile ? account.profile : member.profile;
}

/** The saved preferences with the pending changes applied, so a failed change reverts itself. */
export function usePreferences() {
  const profile = useSavedProfile();
  const { mutate: updatePreferences } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: savePreferences,
    // Rapid changes reach the server in order.
    scope: { id: 'preferences' },
    onError: (error) =>
      showToast({ tone: 'error', message: `That change wasn’t saved. ${getErrorText(error)}` }),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as PreferenceChanges,
  });
  const preferences = pendingChanges.reduce<Profile>(
    (current, changes) => ({ ...current, ...changes }),
    profile,
  );

  /** The props that make a `ListRow` the switch of preference `name`. */
  function getSwitchProps(name: SwitchName) {
    return {
      selection: { role: 'switch', isChecked: preferences[name] } as const,
      onPress: () => updatePreferences({ [name]: !preferences[name] }),
    };
  }

  return { preferences, updatePreferences, getSwitchProps };
}
