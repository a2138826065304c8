import type { MemberFields } from '../members.js';
import type { SampleMediaName } from '../sample-media.js';
import { TEST_LOGINS } from './test-logins.js';

export interface SeedPerson extends MemberFields {
  handle: string;
  photo?: SampleMediaName;
}

const [mara, leo, ines] = TEST_LOGINS;

function definePerson(
  displayName: string,
  handle: string,
  interestSlugs: string,
  fields: Partial<SeedPerson>,
): SeedPerson {
  const email = `${handle.toLowerCase().replace(' ', '.')}@quindi.example`;
  return { email, displayName, handle, interestSlugs: interestSlugs.split(' '), ...fields };
}

export const PEOPLE = {
  mara: {
    ...mara,
    handle: 'Coral Wren',
    bio: 'Guessing exposures since 2019. Will travel for broth.',
  },
  leo: {
    ...leo,
    handle: 'Cobalt Magpie',
    isAnonymous: false,
    bio: 'Too many patch cables, not enough shelves.',
  },
  ines: { ...ines, handle: 'Olive Stork', bio: 'Up late for the sky, up early for the coffee.' },
  theo: definePerson(
    'Theo Lindqvist',
    'Azure Moose',
    'film-photography jazz bouldering ramen synths chess',
    {
      isAnonymous: false,
      bio: 'Slow climber, fast eater. Always one roll behind.',
    },
  ),
  priya: definePerson(
    'Priya Nair',
    'Saffron Kestrel',
    'jazz singing bouldering coffee indian-food',
    {
      isAnonymous: false,
      photo: 'climbing',
      bio: 'Alto on Tuesdays, chalk on everything.',
    },
  ),
  jun: definePerson('Jun Kato', 'Teal Tapir', 'ramen cooking sci-fi-books city-breaks vinyl', {
    photo: 'ramen',
    bio: 'On a long quest for the perfect soft egg.',
  }),
  noor: definePerson('Noor Haddad', 'Amber Lynx', 'film-photography hiking camping poetry', {
    bio: 'Mostly mountains, mostly out of focus.',
  }),
  sam: definePerson('Sam Whitlock', 'Mint Otter', 'sci-fi-books coffee board-games astronomy', {
    bio: 'Three books at once, none of them finished.',
  }),
  elif: definePerson('Elif Demir', 'Plum Gazelle', 'houseplants coffee pottery slow-living', {
    isAnonymous: false,
    photo: 'plants',
    bio: 'Forty-one plants and one chair.',
  }),
  mateo: definePerson('Mateo Reyes', 'Copper Condor', 'sailing surfing film-photography hiking', {
    isAnonymous: false,
    photo: 'lighthouse',
    bio: 'If I don’t answer, there’s wind.',
  }),
  zoe: definePerson(
    'Zoë Baptiste',
    'Orchid Egret',
    'vinyl jazz live-music r-and-b-and-soul coffee',
    {
      isAnonymous: false,
      photo: 'records',
      dmPolicy: 'followsAndMatches',
      bio: 'Side B is where the good stuff is.',
    },
  ),
  kofi: definePerson('Kofi Mensah', 'Crimson Ibex', 'playing-guitar synths jazz running chess', {
    isAnonymous: false,
    bio: 'Writing one riff a day until one is good.',
  }),
  hana: definePerson('Hana Novak', 'Plum Hedgehog', 'poetry sci-fi-books tea journaling hiking', {
    dmPolicy: 'none',
    bio: 'Here to read.',
  }),
  ravi: definePerson('Ravi Menon', 'Teal Narwhal', 'astronomy chess coffee film-photography', {
    bio: 'Owner of a small telescope and a large thermos.',
  }),
  freya: definePerson('Freya Dunne', 'Saffron Plover', 'camping hiking bouldering baking ramen', {
    isAnonymous: false,
    photo: 'forest',
    bio: 'Happiest a day’s walk from a road.',
  }),
  dax: definePerson('Dax Porter', 'Copper Coyote', 'startups personal-finance sneakers chess', {}),
} satisfies Record<string, SeedPerson>;

export type PersonKey = keyof typeof PEOPLE;
export type UserIds = Record<PersonKey, string>;

/** The followees of each person. */
export const FOLLOWS: Record<PersonKey, PersonKey[]> = {
  mara: ['theo', 'priya', 'noor', 'sam', 'elif', 'mateo', 'zoe'],
  leo: ['kofi', 'zoe', 'noor', 'ravi', 'theo'],
  ines: ['hana', 'ravi', 'freya', 'elif'],
  theo: ['mara', 'priya', 'noor', 'kofi', 'freya'],
  priya: ['mara', 'theo', 'zoe', 'kofi'],
  jun: ['mara', 'theo', 'zoe', 'freya'],
  noor: ['mara', 'mateo', 'freya', 'hana', 'theo'],
  sam: ['mara', 'hana', 'ravi', 'elif'],
  elif: ['noor', 'priya', 'ines'],
  mateo: ['noor', 'theo', 'freya'],
  zoe: ['priya', 'kofi', 'leo', 'mara'],
  kofi: ['zoe', 'leo', 'priya', 'theo'],
  hana: ['sam', 'ines', 'noor'],
  ravi: ['ines', 'leo', 'mateo', 'mara'],
  freya: ['noor', 'theo', 'jun', 'priya'],
  dax: ['theo', 'zoe'],
};
