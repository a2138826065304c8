import { maskOffensiveWords } from './offensiveWords';

test.each([
  ['what the fuck', 'what the ••••'],
  ['Sh1t happens', '•••• happens'],
  ['fucking assholes!', '••••••• ••••••••!'],
  ['😀 shitty day', '😀 •••••• day'],
  ['fuuuuck', '•••••••'],
  ['that is bullshit', 'that is bull••••'],
])('masks %j', (text, expected) => {
  expect(maskOffensiveWords(text)).toBe(expected);
});

test.each([
  'Shiitake ramen with cumin and rapeseed oil',
  'Pasta e fagioli, then assorted pissaladière',
  'I flew to Fukuoka in the cockpit',
  'Emily Dickinson, Moby Dick and Pissarro',
  'A blue tit in Scunthorpe and Penistone',
  'Cumbia, classic bass and a cocktail',
])('keeps %j readable', (text) => {
  expect(maskOffensiveWords(text)).toBe(text);
});
