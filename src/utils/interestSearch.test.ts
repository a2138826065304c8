import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { InterestCategory } from '../design-system';
import { searchInterests } from './interestSearch';

const CATALOG_DIRECTORY = path.resolve(__dirname, '../../server/data/interests');

const catalog = readdirSync(CATALOG_DIRECTORY).flatMap((fileName) => {
  const json = readFileSync(path.join(CATALOG_DIRECTORY, fileName), 'utf8');
  const category = path.basename(fileName, '.json') as InterestCategory;
  const interests = JSON.parse(json) as { name: string; synonyms: string[] }[];
  return interests.map((interest) => ({ ...interest, category }));
});

const searchNames = (query: string) => searchInterests(catalog, query).map(({ name }) => name);

it.each([
  ['cafe', 'Café hopping'],
  ['SCI FI', 'Sci-fi books'],
  ['scifi', 'Sci-fi books'],
  ['soccer', 'Football'],
  ['POKEMON', 'Pokémon'],
  ['r and b', 'R&B and soul'],
  ['  kpop ', 'K-pop'],
  ['books sci-fi', 'Sci-fi books'],
  ['outdoors', 'Hiking'],
])('finds "%s" as %s', (query, expectedName) => {
  expect(searchNames(query)).toContain(expectedName);
});

it('puts a name that starts with the query first', () => {
  expect(searchNames('photo')[0]).toBe('Photography');
});

it('does not match inside a word', () => {
  expect(searchNames('amen')).not.toContain('Ramen');
});

it.each(['%', '_', '.*', '🎷', 'xylography'])('finds nothing for "%s"', (query) => {
  expect(searchNames(query)).toEqual([]);
});

it('finds every interest by its own name', () => {
  expect(catalog.filter(({ name }) => !searchNames(name).includes(name))).toEqual([]);
});
