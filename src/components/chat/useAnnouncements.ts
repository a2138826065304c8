import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Schemas } from '../../services/api/types';
import type { ChatOptions } from './ChatContext';
import { summarizeContent } from './messageText';
import { maskOffensiveWords } from './offensiveWords';

function getAnnouncement(message: Schemas['Message'], chat: ChatOptions): string | null {
  if (message.kind === 'icebreaker') return `Ice-breaker: ${message.question}`;
  if (message.kind !== 'text' || message.sender === 'me') return null;
  const summary = summarizeContent(message);
  return `${chat.partnerName}: ${chat.masksOffensiveWords ? maskOffensiveWords(summary) : summary}`;
}

/** Has the screen reader speak each message that arrives while the chat is in front. */
export function useAnnouncements(newestMessage: Schemas['Message'] | undefined, chat: ChatOptions) {
  const isFocused = useIsFocused();
  const sequence = newestMessage?.sequence ?? 0;
  const announcedSequenceRef = useRef(sequence);

  const announceNewestMessage = useEffectEvent(() => {
    const announcement = isFocused && newestMessage && getAnnouncement(newestMessage, chat);
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  });

  useEffect(() => {
    if (sequence <= announcedSequenceRef.current) return;
    announcedSequenceRef.current = sequence;
    announceNewestMessage();
  }, [sequence]);
}
