import { openURL } from 'expo-linking';
import { showToast } from '../../design-system';

/** Web addresses only, without the punctuation that ends the sentence around them. */
const LINK_PATTERN =
  /\b((?:https?:\/\/|www\.)(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"’”]|\([^\s<>()]*\)))/i;

export function splitLinks(text: string): { text: string; isLink: boolean }[] {
  return text
    .split(LINK_PATTERN)
    .map((part, index) => ({ text: part, isLink: index % 2 === 1 }))
    .filter((part) => part.text !== '');
}

export function openLink(linkText: string): void {
  const url = linkText
    .replace(/^www\./i, 'https://$&')
    .replace(/^https?/i, (scheme) => scheme.toLowerCase());
  openURL(url).catch(() => showToast({ tone: 'error', message: 'We couldn’t open that link.' }));
}
