import type { Member } from '../contexts/AccountContext';
import type { Schemas } from '../services/api/types';

type Profile = Member['profile'];

export type Portrait = Pick<Schemas['Person'], 'name' | 'appearance' | 'photo'>;

/** How the user appears to a match. */
export function getNamedPortrait({ displayName, photo }: Profile): Portrait {
  return { name: displayName, appearance: 'named', photo };
}

export function getAnonymousPortrait(name: string): Portrait {
  return { name, appearance: 'anonymous', photo: null };
}

/** How the user appears to everyone else, given the anonymity setting. */
export function getPublicPortrait(profile: Profile): Portrait {
  return profile.isAnonymous
    ? getAnonymousPortrait(profile.anonymousHandle)
    : getNamedPortrait(profile);
}
