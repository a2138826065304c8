import { expect, it } from 'vitest';
import { catalogIcebreakers, catalogInterests } from '../../src/modules/interests/catalog.js';

it('has at least 240 interests with distinct ids', () => {
  const ids = new Set(catalogInterests.map((interest) => interest.id));
  expect(ids.size).toBe(catalogInterests.length);
  expect(ids.size).toBeGreaterThanOrEqual(240);
});

it('has at least 2 ice-breakers for each interest', () => {
  expect(catalogInterests.filter((interest) => interest.icebreakers.length < 2)).toEqual([]);
});

it('has at least 60 general ice-breakers', () => {
  const general = catalogIcebreakers.filter((icebreaker) => icebreaker.interestId === null);
  expect(general.length).toBeGreaterThanOrEqual(60);
});

it('repeats no ice-breaker', () => {
  const ids = new Set(catalogIcebreakers.map((icebreaker) => icebreaker.id));
  expect(ids.size).toBe(catalogIcebreakers.length);
});
