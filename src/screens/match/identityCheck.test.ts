import { findIdentityDetails } from './identityCheck';

const DISPLAY_NAME = 'Zoë Okafor';

describe('names', () => {
  it.each([
    ['Zoë Okafor', 'I’m Zoë by the way'],
    ['Zoë Okafor', 'ZOE here!'],
    ['Zoë Okafor', 'the Okafor family recipe'],
    ['Zoë Okafor', 'they call it Zoë’s special'],
    ['Sean O’Neil', "ask for O'Neil"],
    ['李明', '我叫李明。'],
    ['سارة', 'اسمي سارة'],
    ['Will Young', "I'm Will"],
    ['Will Young', 'search for will young'],
    ['Jo', 'my name’s Jo'],
  ])('finds the name %s in "%s"', (displayName, text) => {
    expect(findIdentityDetails(text, displayName)).toEqual(['name']);
  });

  it.each([
    ['Ana', 'banana bread is analog joy'],
    ['Will Young', 'I will go while I am still young'],
    ['May', 'We went in May'],
    ['Vincent van Dam', 'I live in a van'],
    ['Mara A', 'I am a drummer'],
    ['🙂🙂', 'hello there'],
    ['.*', 'anything at all'],
  ])('does not find the name %s in "%s"', (displayName, text) => {
    expect(findIdentityDetails(text, displayName)).toEqual([]);
  });
});

it.each([
  '+44 7700 900123',
  '(415) 555-0134',
  '415.555.0134',
  '07700900123',
  '06 12 34 56 78',
  'it is 612 345 678',
  'text me on 555-0134',
  '4 1 5 5 5 5 0 1 3 4',
])('finds the phone number in "%s"', (text) => {
  expect(findIdentityDetails(text, DISPLAY_NAME)).toEqual(['phone']);
});

it.each([
  'zoe.okafor@example.com',
  'write to z+chat@mail.example.co.uk!',
  'zo99 at gmail.com',
  'zo99 (at) example dot org',
])('finds the e-mail address in "%s"', (text) => {
  expect(findIdentityDetails(text, DISPLAY_NAME)).toEqual(['email']);
});

it.each([
  '@film_fox',
  'find me: @filmfox',
  'instagram.com/filmfox',
  'my insta is film.fox',
  'snap: filmfox',
  'filmfox#1234',
  'u/filmfox',
  'my username is filmfox',
  'add me on discord, I’m filmfox',
  'film_fox on tiktok',
])('finds the social handle in "%s"', (text) => {
  expect(findIdentityDetails(text, DISPLAY_NAME)).toEqual(['handle']);
});

it.each([
  'I was born in 1994',
  'The best years were 1969 1971 1977',
  'that run from 1998-2004 was their number one era',
  'We won 21-19 21-17 25-23',
  'It ended 3-2, then 110-108',
  'It cost $1,299.99',
  'about 120 000 000 people',
  'They paid €123 456 789 for him',
  'high score 1234567',
  'pi is 3.14159265358',
  'on 2024-05-17 19.30',
  'open 10.30-11.45 14.00-18.30',
  '1 2 3 4 5 6 7 8 9 10',
  'ISBN 978-0-14-118776-1',
  'f/2.8 at 1/125, ISO 400',
  'see you @ 8, I’m @home',
  '2 tickets @15 each',
  'I saw it on Instagram yesterday',
  'my instagram is mostly cats',
  'oh snap that is good',
  'I bought it at amazon.com',
])('finds nothing in "%s"', (text) => {
  expect(findIdentityDetails(text, DISPLAY_NAME)).toEqual([]);
});

it('lists every kind of detail in a message', () => {
  const text = 'Zoë, +1 415 555 0134, zo@example.com or @film_fox';
  expect(findIdentityDetails(text, DISPLAY_NAME)).toEqual(['name', 'phone', 'email', 'handle']);
});
