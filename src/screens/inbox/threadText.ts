import { summarizeContent } from '../../components/chat/messageText';
import { maskOffensiveWords } from '../../components/chat/offensiveWords';
import type { Schemas } from '../../services/api/types';

/** The number of characters that a search excerpt keeps before the match, at most. */
const EXCERPT_LEAD_LENGTH = 16;

/** A handle has no first name, so it is kept whole. */
export function getShortName({ name, appearance }: Schemas['Person']): string {
  return appearance === 'named' ? (name.split(' ')[0] ?? name) : name;
}

export function getMessagePreview(message: Schemas['Message'] | null, masksWords: boolean): string {
  if (message === null) return 'No messages';
  if (message.kind === 'reveal') return 'You both said yes. Say hello!';
  if (message.kind === 'icebreaker') return message.question;
  const summary = summarizeContent(message).replace(/\s+/g, ' ');
  if (message.sender === 'me') return `You: ${summary}`;
  return masksWords ? maskOffensiveWords(summary) : summary;
}

/** Splits `text` around the first occurrence of `searchQuery`, dropping earlier words to show it. */
export function getSearchExcerpt(text: string, searchQuery: string) {
  const matchIndex = text.toLowerCase().indexOf(searchQuery.toLowerCase());
  if (matchIndex < 0) return { before: text, match: '', after: '' };
  const endIndex = matchIndex + searchQuery.length;
  const lead = text.slice(0, matchIndex);
  const wordIndex = lead.indexOf(' ', lead.length - EXCERPT_LEAD_LENGTH);
  const isShortened = lead.length > EXCERPT_LEAD_LENGTH;
  return {
    before: isShortened ? `…${wordIndex < 0 ? '' : lead.slice(wordIndex + 1)}` : lead,
    match: text.slice(matchIndex, endIndex),
    after: text.slice(endIndex),
  };
}
