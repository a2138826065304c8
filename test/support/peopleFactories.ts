import type { Schemas } from '../../src/services/api/types';
import { INTERESTS } from './factories';

export function buildNamedPerson(name: string): Schemas['Person'] {
  return { id: `${name.toLowerCase()}-id`, appearance: 'named', name, photo: null };
}

export function buildProfile(overrides: Partial<Schemas['Profile']> = {}): Schemas['Profile'] {
  return {
    person: buildNamedPerson('Theo'),
    bio: 'Slow climber, fast eater.',
    interests: [INTERESTS.poetry, INTERESTS.jazz],
    postCount: 0,
    followerCount: 4,
    followingCount: 7,
    isFollowing: false,
    isMatch: false,
    isMuted: false,
    canMessage: true,
    ...overrides,
  };
}
