import { createContext, use } from 'react';
import type { Schemas } from '../../services/api/types';
import type { BubbleSource } from './chatRows';

/** How rows look and respond. Each value must be stable, or every visible row renders again. */
export interface ChatOptions {
  partnerName: string;
  /** Masks the partner's offensive words until the message is tapped. */
  masksOffensiveWords?: boolean;
  hasTappableLinks?: boolean;
  /** Blurs the partner's photos until they are tapped. */
  blursPhotos?: boolean;
  /** Without it, ice-breakers are read-only. A rejection is shown as a toast. */
  onAnswerIcebreaker?: (message: Schemas['IcebreakerMessage'], answer: boolean) => Promise<unknown>;
  onOpenCommonCard?: (sessionId: string) => void;
  /** Called with the sequence of the quoted message. */
  onPressQuote?: (sequence: number) => void;
  onReply?: (message: Schemas['TextMessage']) => void;
}

export const ChatContext = createContext<
  (ChatOptions & { onOpenActions: (source: BubbleSource) => void }) | null
>(null);

export function useChatContext() {
  const context = use(ChatContext);
  if (!context) throw new Error('useChatContext was called outside MessageList.');
  return context;
}
