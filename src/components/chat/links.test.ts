import { splitLinks } from './links';

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com), or http://example.org!', ['www.example.com', 'http://example.org']],
  ['https://example.org/wiki/Jazz_(album)', ['https://example.org/wiki/Jazz_(album)']],
  ['awww.that is sweet', []],
  ['tel:5550100 and quindi://settings', []],
])('finds the web addresses in %j', (text, expected) => {
  const parts = splitLinks(text);
  expect(parts.filter((part) => part.isLink).map((part) => part.text)).toEqual(expected);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
