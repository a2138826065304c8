import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts as the server does: user-perceived characters, without surrounding white space. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

/** Keeps only the digits of `text`, reading Arabic, Persian and full-width digits as 0 to 9. */
export function extractDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g, (digit) =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/\D/g, '');
}

/** The words of `text` in lower case, without accents or punctuation. `&` reads as "and". */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replaceAll('&', ' and ')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

/** For example "1 member" or "1,200 members". `noun` must form its plural with -s. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
