import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  generatePairs,
  type Exclusion,
  type Searcher,
} from '../../src/modules/matching/matcher.js';

function toSearchers(interestLists: (readonly string[])[]): Searcher[] {
  return interestLists.map((interestIds, index) => ({ userId: String(index), interestIds }));
}

function listPairs(searchers: Searcher[], exclusions: Exclusion[] = []): string[] {
  return [...generatePairs(searchers, exclusions)]
    .map(([older, younger]) => `${older.userId}-${younger.userId}`)
    .sort();
}

/** The oracle: scores every pair, sorts them, and takes each whose users are still free. */
function listPairsNaively(searchers: Searcher[], exclusions: Exclusion[]): string[] {
  const candidates = searchers.flatMap((older, index) =>
    searchers.slice(index + 1).map((younger) => {
      const shared = older.interestIds.filter((id) => younger.interestIds.includes(id));
      const union = new Set([...older.interestIds, ...younger.interestIds]);
      return { userIds: [older.userId, younger.userId], score: shared.length / union.size };
    }),
  );
  const pairedIds = new Set<string>();
  const pairs: string[] = [];
  // The sort is stable, and the candidates are already in the order of waiting.
  for (const { userIds, score } of candidates.sort((first, second) => second.score - first.score)) {
    const isExcluded = exclusions.some((ids) => userIds.every((id) => ids.includes(id)));
    if (score === 0 || isExcluded || userIds.some((id) => pairedIds.has(id))) continue;
    userIds.forEach((id) => pairedIds.add(id));
    pairs.push(userIds.join('-'));
  }
  return pairs.sort();
}

it('prefers the higher Jaccard score to the larger number of shared interests', () => {
  expect(listPairs(toSearchers([[...'abc'], [...'abcdefgh'], [...'abz']]))).toEqual(['0-2']);
});

it('breaks a tie by the longest wait', () => {
  expect(listPairs(toSearchers([[...'abc'], [...'abc'], [...'abc']]))).toEqual(['0-1']);
});

it('pairs nobody without a shared interest', () => {
  expect(listPairs(toSearchers([[...'abc'], [...'def']]))).toEqual([]);
});

it('equals the all-pairs oracle, exclusions included', () => {
  const interests = fc.shuffledSubarray([...'abcdefghijkl'], { minLength: 1, maxLength: 6 });
  const userId = fc.nat(30).map(String);
  fc.assert(
    fc.property(
      fc.array(interests, { maxLength: 30, size: 'max' }),
      fc.array(fc.tuple(userId, userId), { maxLength: 150, size: 'max' }),
      (interestLists, exclusions) => {
        const searchers = toSearchers(interestLists);
        expect(listPairs(searchers, exclusions)).toEqual(listPairsNaively(searchers, exclusions));
      },
    ),
    { seed: 15, numRuns: 400 },
  );
});
