import type { Member } from '../../src/contexts/AccountContext';
import type { Schemas } from '../../src/services/api/types';

function buildInterest(
  name: string,
  category: Schemas['InterestCategory'],
  synonyms: string[] = [],
): Schemas['CatalogInterest'] {
  const slug = name.toLowerCase().replaceAll(' ', '-');
  return { id: `${slug}-id`, slug, name, category, synonyms, openingLine: '', memberCount: 12 };
}

export const INTERESTS = {
  jazz: buildInterest('Jazz', 'music'),
  bouldering: buildInterest('Bouldering', 'outdoors', ['climbing']),
  ramen: buildInterest('Ramen', 'food'),
  poetry: buildInterest('Poetry', 'books'),
};

export function buildAccount(
  overrides: Partial<Omit<Member, 'profile'>> = {},
  profileOverrides: Partial<Member['profile']> = {},
): Member {
  return {
    id: 'own-user-id',
    email: 'ana@example.com',
    role: 'member',
    supportEmail: 'support@example.com',
    ...overrides,
    profile: {
      displayName: 'Ana',
      anonymousHandle: 'Amber Heron',
      photo: null,
      birthYear: 1995,
      bio: '',
      interests: [INTERESTS.jazz, INTERESTS.bouldering, INTERESTS.ramen],
      isAnonymous: true,
      dmPolicy: 'everyone',
      sendsReadReceipts: true,
      hidesOffensiveWords: true,
      notifiesDirectMessages: true,
      notifiesMatches: true,
      notifiesReveals: true,
      ...profileOverrides,
    },
  };
}
