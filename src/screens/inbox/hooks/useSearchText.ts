import { useState } from 'react';
import { useTimeout } from '../../../hooks/useTimeout';

const SEARCH_DEBOUNCE_MS = 250;

/** The text of a search field, and the `searchQuery` that follows it after a pause in typing. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');

  useTimeout(text, text === '' ? 0 : SEARCH_DEBOUNCE_MS, () => setDebouncedText(text));

  return { text, setText, searchQuery: debouncedText.trim() };
}
