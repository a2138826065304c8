import { interestCategories, type InterestCategory } from '../design-system';
import { splitWords } from './text';

interface SearchableInterest {
  name: string;
  category: InterestCategory;
  synonyms: string[];
}

/** Word boundaries inside the match are ignored, so `scifi` and `SCI FI` both find "Sci-fi". */
function findMatchingWordIndex(text: string, joinedQuery: string): number {
  const words = splitWords(text);
  return words.findIndex((_, index) => words.slice(index).join('').startsWith(joinedQuery));
}

/** Returns the rank of `interest` for the query, lowest first, or -1 if it does not match. */
function getRank({ name, synonyms, category }: SearchableInterest, queryWords: string[]): number {
  const joinedQuery = queryWords.join('');
  const nameIndex = findMatchingWordIndex(name, joinedQuery);
  const allTexts = [name, ...synonyms, interestCategories[category].title];
  const hasWord = (texts: string[], word: string) =>
    texts.some((text) => findMatchingWordIndex(text, word) >= 0);

  return [
    nameIndex === 0,
    nameIndex > 0,
    hasWord(synonyms, joinedQuery),
    queryWords.every((word) => hasWord(allTexts, word)),
  ].indexOf(true);
}

/** Returns the matches, names before synonyms before categories. A blank query matches everything. */
export function searchInterests<Interest extends SearchableInterest>(
  interests: readonly Interest[],
  query: string,
): Interest[] {
  if (query.trim() === '') return [...interests];
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];
  return interests
    .map((interest) => ({ interest, rank: getRank(interest, queryWords) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ interest }) => interest);
}

/** Groups `interests` in the display order of the categories, leaving out empty ones. */
export function groupByCategory<Interest extends { category: InterestCategory }>(
  interests: readonly Interest[],
) {
  return Object.entries(interestCategories)
    .map(([category, { title }]) => ({
      category: category as InterestCategory,
      title,
      interests: interests.filter((interest) => interest.category === category),
    }))
    .filter((group) => group.interests.length > 0);
}
