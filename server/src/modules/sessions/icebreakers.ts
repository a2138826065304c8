import { randomInt } from 'node:crypto';
import { catalogIcebreakers } from '../interests/catalog.js';

type Icebreaker = (typeof catalogIcebreakers)[number];

const icebreakersByInterestId = new Map<string | null, Icebreaker[]>();
for (const icebreaker of catalogIcebreakers) {
  const siblings = icebreakersByInterestId.get(icebreaker.interestId) ?? [];
  icebreakersByInterestId.set(icebreaker.interestId, [...siblings, icebreaker]);
}

/**
 * Picks a question that is not in `askedIds`. It prefers one that is not in `seenIds`, and then,
 * in order: a shared interest without a question so far, any shared interest, a general question.
 * Questions about other interests never qualify, since they would describe the partner.
 */
export function pickIcebreaker(
  sharedInterestIds: readonly string[],
  askedIds: readonly string[],
  seenIds: ReadonlySet<string> = new Set(),
): Icebreaker {
  const isUnasked = ({ id }: Icebreaker) => !askedIds.includes(id);
  const groups = sharedInterestIds.map((id) => icebreakersByInterestId.get(id) ?? []);
  const tiers = [
    groups.filter((group) => group.every(isUnasked)).flat(),
    groups.flat().filter(isUnasked),
    (icebreakersByInterestId.get(null) ?? []).filter(isUnasked),
  ];
  const unseenTiers = tiers.map((tier) => tier.filter(({ id }) => !seenIds.has(id)));
  const candidates = [...unseenTiers, ...tiers].find((tier) => tier.length > 0);
  const icebreaker = candidates?.[randomInt(candidates.length)];
  if (!icebreaker) throw new Error(`The catalog has no ice-breaker beyond ${askedIds.length}.`);
  return icebreaker;
}
