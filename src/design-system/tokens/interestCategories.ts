import type { IconName } from '../components/atoms/Icon';
import type { PastelName } from './colors';

/** The title, pastel and icon of each interest category, in display order. */
export const interestCategories = {
  music: { title: 'Music', pastel: 'purple', icon: 'music' },
  outdoors: { title: 'Outdoors', pastel: 'green', icon: 'trending-up' },
  books: { title: 'Books and writing', pastel: 'yellow', icon: 'book-open' },
  screen: { title: 'Film and TV', pastel: 'blue', icon: 'film' },
  food: { title: 'Food and drink', pastel: 'pink', icon: 'coffee' },
  sports: { title: 'Sports', pastel: 'cyan', icon: 'activity' },
  games: { title: 'Games', pastel: 'purple', icon: 'target' },
  arts: { title: 'Art and design', pastel: 'orange', icon: 'camera' },
  making: { title: 'Making things', pastel: 'yellow', icon: 'tool' },
  science: { title: 'Science and tech', pastel: 'blue', icon: 'cpu' },
  travel: { title: 'Travel', pastel: 'cyan', icon: 'map' },
  nature: { title: 'Nature and animals', pastel: 'green', icon: 'feather' },
  wellbeing: { title: 'Wellbeing', pastel: 'pink', icon: 'heart' },
  culture: { title: 'Culture and ideas', pastel: 'orange', icon: 'globe' },
} as const satisfies Record<string, { title: string; pastel: PastelName; icon: IconName }>;

export type InterestCategory = keyof typeof interestCategories;
