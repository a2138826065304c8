import { setStringAsync } from 'expo-clipboard';
import { ActionSheet, type SheetAction, showToast } from '../../design-system';
import type { Schemas } from '../../services/api/types';
import { outbox } from '../../services/outbox/outbox';
import { formatDayAndTime } from '../../utils/time';
import type { ChatOptions } from './ChatContext';
import { type BubbleSource, getSender, isStoredMessage } from './chatRows';
import { openLink, splitLinks } from './links';
import { MessageQuote } from './MessageQuote';
import { summarizeContent } from './messageText';
import { maskOffensiveWords } from './offensiveWords';
import { ReactionPicker } from './Reactions';

export interface MessageActionOptions {
  /** The actions of a stored message that follow Reply and Copy. */
  getMessageActions?: (message: Schemas['TextMessage']) => SheetAction[];
  /** `emoji` is null to remove the user's reaction. */
  onReact?: (message: Schemas['TextMessage'], emoji: string | null) => void;
}

interface MessageActionSheetProps extends MessageActionOptions {
  source: BubbleSource;
  chat: ChatOptions;
  onClose: () => void;
}

async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast({ message: 'Copied' });
}

function listActions({ source, chat, getMessageActions }: MessageActionSheetProps): SheetAction[] {
  const { body } = source;
  const { onReply, hasTappableLinks } = chat;
  const actions: SheetAction[] = [];
  if (onReply && isStoredMessage(source)) {
    actions.push({
      label: 'Reply',
      icon: 'corner-up-left',
      pastel: 'blue',
      onPress: () => onReply(source),
    });
  }
  if (body !== null) {
    actions.push({
      label: 'Copy',
      icon: 'copy',
      pastel: 'cyan',
      onPress: () => void copyText(body),
    });
    // A screen reader cannot reach a link inside a bubble.
    const link = hasTappableLinks ? splitLinks(body).find((part) => part.isLink) : undefined;
    if (link) {
      actions.push({
        label: 'Open link',
        description: link.text,
        icon: 'external-link',
        pastel: 'purple',
        onPress: () => openLink(link.text),
      });
    }
  }
  if (isStoredMessage(source)) return [...actions, ...(getMessageActions?.(source) ?? [])];
  if (source.delivery.status === 'sent') return actions;
  const discardEntry = () => outbox.discard(source.clientMessageId);
  return [...actions, { label: 'Discard', icon: 'trash-2', isDanger: true, onPress: discardEntry }];
}

/** What a long press on a bubble opens. */
export function MessageActionSheet(props: MessageActionSheetProps) {
  const { source, chat, onReact, onClose } = props;
  const isOwn = getSender(source) === 'me';
  const summary = summarizeContent(source);
  return (
    <ActionSheet isOpen onClose={onClose} actions={listActions(props)}>
      <MessageQuote
        title={`${isOwn ? 'You' : chat.partnerName} · ${formatDayAndTime(source.sentAt)}`}
        text={chat.masksOffensiveWords && !isOwn ? maskOffensiveWords(summary) : summary}
      />
      {onReact && isStoredMessage(source) && (
        <ReactionPicker
          selectedEmoji={source.reactions.me}
          onSelect={(emoji) => {
            onClose();
            onReact(source, emoji);
          }}
        />
      )}
    </ActionSheet>
  );
}
