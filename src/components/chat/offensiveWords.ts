import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const MASK_CHARACTER = '•';
const HARMLESS_PHRASES = [
  'blue tit',
  'great tit',
  'coal tit',
  'moby dick',
  'cum laude',
  'annals',
  'cumin',
];

/** The dataset also matches the start of words such as "shiitake", so the ending decides. */
const OFFENSIVE_ENDING =
  /^(\p{L}?(s|z|y|es|ed|er|ers|in|ing|ings|ies|iest|ier)?|(hole|head|face|hat|sucker|tard|wad|wit|bag|show|wipe|off|you|ot|got)s?)$/iu;

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...HARMLESS_PHRASES],
  ...englishRecommendedTransformers,
});

/** Returns `text` with the letters of each offensive word replaced. */
export function maskOffensiveWords(text: string): string {
  let maskedText = text;
  for (const { startIndex, endIndex } of matcher.getAllMatches(text)) {
    const ending = /^\p{L}*/u.exec(text.slice(endIndex + 1))?.[0] ?? '';
    if (!OFFENSIVE_ENDING.test(ending)) continue;
    const wordEndIndex = endIndex + 1 + ending.length;
    maskedText =
      maskedText.slice(0, startIndex) +
      MASK_CHARACTER.repeat(wordEndIndex - startIndex) +
      maskedText.slice(wordEndIndex);
  }
  return maskedText;
}
