import { splitWords } from '../../utils/text';

export type IdentityDetail = 'name' | 'phone' | 'email' | 'handle';

const NAME_WORD_MIN_LENGTH = 3;
const PHONE_DIGIT_COUNTS = { local: 7, national: 9, max: 15 };

/** Parts of names that are also ordinary words. They count only in an introduction. */
const AMBIGUOUS_NAME_WORDS = new Set(
  `amber and angel april art august autumn baker bill black bob brook brown buck carol chase chip
  cliff cook daisy dawn day del der don drew faith field ford fox frank gene ginger grace grant
  gray green grey guy hall happy hazel hill holly hope hunter iris ivy jack jade jay jazz joy june
  king lane lily little long love man mark max may miles nick olive page park pat penny pepper
  price ray read rich river rob robin rock rose ruby sage sky snow son star stone storm sue summer
  sun sunny the van violet von ward west white will winter wolf wood young`.split(/\s+/),
);
const INTRODUCTIONS = ['im', 'i am', 'name is', 'names', 'call me', 'called'];
const POSSESSIVE_SUFFIX = /['’]s\b/gi;
/** Scripts that put no space between words. */
const UNSPACED_SCRIPT = /[\u0E00-\u0E7F\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/;

const EMAIL = /[\w.+-]+@[a-z\d-]+(?:\.[a-z\d-]+)*\.[a-z]{2,}/gi;
const SPELLED_EMAIL =
  /\w\s*(?:@|\bat\b|[[(]at[\])])\s*(?:(?:gmail|hotmail|outlook|yahoo|icloud|proton(?:mail)?)\s*(?:\.|dot)\s*(?:com|me|co)|\w+\s*[[( ]dot[\]) ]\s*(?:com|net|org))\b/gi;

const NETWORKS =
  'insta|instagram|ig|snap|snapchat|tiktok|twitter|telegram|discord|facebook|fb|reddit|linkedin|bluesky|twitch|kik|wechat|whatsapp';
/** A word with an inner dot, an underscore or a digit after a letter. */
const HANDLE_WORD = String.raw`[a-z]+(?:[_\d]|\.[a-z\d])`;
const HANDLE_PATTERNS = [
  /(?:^|[^\w@])@(?!(?:home|work|school|noon|night|midnight)\b)[a-z_][\w.]{2,}/i,
  /\b(?:(?:instagram|facebook|twitter|x|tiktok|snapchat|linkedin|reddit|github)\.com|t\.me|wa\.me|discord\.gg|twitch\.tv|bsky\.app|linktr\.ee)\/\S/i,
  /\b[a-z]\w+#\d{4}\b/i,
  /(?:^|\s)\/?u\/\w{3,}/i,
  new RegExp(String.raw`\b(?:${NETWORKS})\s*[:=]\s*[a-z_]\S{2,}`, 'i'),
  new RegExp(String.raw`\b(?:${NETWORKS})(?:['’]s|\s+(?:is|as|at|-))?\s+${HANDLE_WORD}`, 'i'),
  new RegExp(String.raw`\bmy (?:user ?name|handle|gamertag|(?:${NETWORKS}) name) is \w`, 'i'),
  new RegExp(
    String.raw`\b(?:add|find|follow|dm|message) me on (?:${NETWORKS})\W+(?:as|at|im|i['’]m) \w`,
    'i',
  ),
  new RegExp(String.raw`\b${HANDLE_WORD}\w* on (?:${NETWORKS})\b`, 'i'),
];

const DIGIT_RUN = /\+?\(?\d(?:[ ().-]{0,3}\d)+/g;
const PHONE_CONTEXT = /\b(?:call|text|ring|phone|number|mobile|cell|tel|whatsapp|signal)\b/i;
const PRICE = /[$€£¥₹]\s?\d[\d,. ]*|\d[\d,. ]*(?:[$€£¥₹]|(?:dollars|euros|pounds|km|points)\b)/gi;
/** Runs of digits that are long enough for a phone number and mean something else. */
const ORDINARY_NUMBERS = [
  /^(?:(?:1[5-9]|20)\d\d\D*)+$/, // years
  /^\d{1,3}(?:[ .]\d{3})*[ .]000$|0{5}$/, // round amounts
  /^(?:\d{1,3}-\d{1,3}(?:\.? +|$))+$/, // scores and ranges
  /^(?:\d{4}[.-]\d\d?[.-]\d\d?|\d\d?[.-]\d\d?[.-]\d{4})(?: |$)/, // dates
  /^(?:\d{1,3}\.\d+(?:[ -]+|$))+$/, // decimals and times
  /^[1-9] \d (?:\d\d? )+\d\d$/, // counting
  /^97[89](?:-?\d){10}$/, // ISBNs
];

function containsName(text: string, displayName: string): boolean {
  const nameWords = splitWords(displayName);
  const words = ` ${splitWords(text.replace(POSSESSIVE_SUFFIX, '')).join(' ')} `;
  const sentence = ` ${splitWords(text).join(' ')} `;
  if (nameWords.length > 1 && words.includes(` ${nameWords.join(' ')} `)) return true;

  return nameWords.some((word) => {
    if (UNSPACED_SCRIPT.test(word)) return word.length > 1 && sentence.includes(word);
    const isDistinctive = word.length >= NAME_WORD_MIN_LENGTH && !AMBIGUOUS_NAME_WORDS.has(word);
    if (isDistinctive) return words.includes(` ${word} `);
    const isIntroduced = (phrase: string) => sentence.includes(` ${phrase} ${word} `);
    return word.length > 1 && INTRODUCTIONS.some(isIntroduced);
  });
}

function containsPhoneNumber(text: string): boolean {
  const minDigitCount = PHONE_DIGIT_COUNTS[PHONE_CONTEXT.test(text) ? 'local' : 'national'];
  const digitRuns = text.replace(PRICE, ' ').match(DIGIT_RUN) ?? [];
  return digitRuns.some((run) => {
    const digitCount = run.replace(/\D/g, '').length;
    const hasPhoneLength = digitCount >= minDigitCount && digitCount <= PHONE_DIGIT_COUNTS.max;
    return hasPhoneLength && !ORDINARY_NUMBERS.some((pattern) => pattern.test(run));
  });
}

/** Returns the kinds of detail in `text` that could identify the user named `displayName`. */
export function findIdentityDetails(text: string, displayName: string): IdentityDetail[] {
  const textWithoutEmails = text.replace(EMAIL, ' ').replace(SPELLED_EMAIL, ' ');
  const findings: [IdentityDetail, boolean][] = [
    ['name', containsName(textWithoutEmails, displayName)],
    ['phone', containsPhoneNumber(textWithoutEmails)],
    ['email', textWithoutEmails !== text],
    ['handle', HANDLE_PATTERNS.some((pattern) => pattern.test(textWithoutEmails))],
  ];
  return findings.filter(([, isFound]) => isFound).map(([detail]) => detail);
}
