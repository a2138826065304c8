export interface Searcher {
  userId: string;
  interestIds: readonly string[];
}

/** Two user ids that must not be paired, in either order. */
export type Exclusion = readonly [string, string];

interface Candidate<Entry> {
  searcher: Entry;
  /** The index in the order of waiting: 0 has waited longest. */
  rank: number;
  interestCount: number;
  /** For each of the candidate's interests, the unpaired candidates who have it. */
  postingLists: Candidate<Entry>[][];
  excluded: Set<Candidate<Entry>> | null;
  isPaired: boolean;
  /** A counter for `findBestPartner`, which leaves it at 0. */
  sharedCount: number;
}

/** Builds the inverted index from interests to candidates. */
function createCandidates<Entry extends Searcher>(
  searchers: readonly Entry[],
  exclusions: readonly Exclusion[],
): Candidate<Entry>[] {
  const postingListsByInterestId = new Map<string, Candidate<Entry>[]>();
  const candidates = searchers.map((searcher, rank) => {
    const candidate: Candidate<Entry> = {
      searcher,
      rank,
      interestCount: searcher.interestIds.length,
      postingLists: [],
      excluded: null,
      isPaired: false,
      sharedCount: 0,
    };
    for (const interestId of searcher.interestIds) {
      let postingList = postingListsByInterestId.get(interestId);
      if (!postingList) postingListsByInterestId.set(interestId, (postingList = []));
      postingList.push(candidate);
      candidate.postingLists.push(postingList);
    }
    return candidate;
  });

  const candidatesByUserId = new Map(candidates.map((entry) => [entry.searcher.userId, entry]));
  for (const [firstId, secondId] of exclusions) {
    const first = candidatesByUserId.get(firstId);
    const second = candidatesByUserId.get(secondId);
    if (!first || !second) continue;
    (first.excluded ??= new Set()).add(second);
    (second.excluded ??= new Set()).add(first);
  }
  return candidates;
}

/** The allowed candidate with the highest Jaccard score, and among those the longest wait. */
function findBestPartner<Entry>(candidate: Candidate<Entry>): Candidate<Entry> | undefined {
  const neighbors: Candidate<Entry>[] = [];
  for (const postingList of candidate.postingLists) {
    for (const other of postingList) if (other.sharedCount++ === 0) neighbors.push(other);
  }
  let best: Candidate<Entry> | undefined;
  let bestScore = 0;
  for (const other of neighbors) {
    const { sharedCount, interestCount, rank } = other;
    other.sharedCount = 0;
    const score = sharedCount / (candidate.interestCount + interestCount - sharedCount);
    const isBetter = !best || score > bestScore || (score === bestScore && rank < best.rank);
    if (isBetter && other !== candidate && !candidate.excluded?.has(other)) {
      best = other;
      bestScore = score;
    }
  }
  return best;
}

function markPaired<Entry>(candidate: Candidate<Entry>): void {
  candidate.isPaired = true;
  for (const list of candidate.postingLists) list.splice(list.indexOf(candidate), 1);
}

/**
 * Pairs `searchers`, given longest wait first: highest Jaccard score first, ties to the longest
 * wait. Each pair has the longer wait first. The caller may pause between pairs.
 *
 * Two candidates who are each other's best partner are also paired by sorting all pairs. Following
 * best partners (a nearest-neighbor chain) always reaches such a pair, since each step improves.
 */
export function* generatePairs<Entry extends Searcher>(
  searchers: readonly Entry[],
  exclusions: readonly Exclusion[],
): Generator<[Entry, Entry]> {
  for (const origin of createCandidates(searchers, exclusions)) {
    const chain = origin.isPaired ? [] : [origin];
    for (let last = chain.pop(); last; last = chain.pop()) {
      const partner = findBestPartner(last);
      if (!partner) continue;
      if (partner !== chain.at(-1)) {
        chain.push(last, partner);
        continue;
      }
      chain.pop();
      markPaired(last);
      markPaired(partner);
      yield last.rank < partner.rank
        ? [last.searcher, partner.searcher]
        : [partner.searcher, last.searcher];
    }
  }
}
