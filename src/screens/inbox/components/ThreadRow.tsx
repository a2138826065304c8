import { memo } from 'react';
import { View } from 'react-native';
import { summarizeContent } from '../../../components/chat/messageText';
import { toAvatarProps } from '../../../components/PersonAvatar';
import { Badge, createStyles, haptics, Icon, PersonRow, Tag, Text } from '../../../design-system';
import type { Schemas } from '../../../services/api/types';
import { getConversationId } from '../../../services/messages/conversation';
import { useOutboxStore } from '../../../services/outbox/outboxStore';
import { useDraftStore } from '../../../services/threads/draftStore';
import { isUnread } from '../../../services/threads/threadCache';
import { formatAge } from '../../../utils/time';
import { useMasksWords } from '../hooks/useMasksWords';
import { getMessagePreview } from '../threadText';

const MUTED_ICON_SIZE = 14;
const UNREAD_DOT_SIZE = 12;

type Thread = Schemas['Thread'];

interface ThreadRowProps {
  thread: Thread;
  /** A prop, so that the row renders again when the text changes with the passing of time. */
  timeText: string;
  onOpen: (thread: Thread) => void;
  onOpenMenu: (thread: Thread) => void;
}

export function getTimeText({ lastMessageAt }: Thread): string {
  return lastMessageAt ? formatAge(lastMessageAt) : '';
}

/** What the phone holds for the thread takes precedence over its last message. */
function usePreview(thread: Thread) {
  const masksWords = useMasksWords(thread);
  const draft = useDraftStore((state) => state.drafts[thread.partner.id]);
  const entry = useOutboxStore((state) =>
    state.entries.findLast(
      ({ conversation, delivery }) =>
        getConversationId(conversation) === thread.id && delivery.status !== 'sent',
    ),
  );
  const entryText = entry ? summarizeContent(entry) : '';
  if (entry?.delivery.status === 'failed')
    return { prefix: 'Not sent: ', color: 'danger', text: entryText } as const;
  if (entry) return { prefix: 'Sending: ', color: 'secondary', text: entryText } as const;
  if (draft && thread.state === 'open' && !isUnread(thread)) {
    return { prefix: 'Draft: ', color: 'accent', text: draft.replace(/\s+/g, ' ') } as const;
  }
  return {
    prefix: '',
    color: 'secondary',
    text: getMessagePreview(thread.lastMessage, masksWords),
  } as const;
}

export const ThreadRow = memo(function ThreadRow({
  thread,
  timeText,
  onOpen,
  onOpenMenu,
}: ThreadRowProps) {
  const styles = useStyles();
  const { partner, unreadCount, isMuted } = thread;
  const preview = usePreview(thread);
  const isMatch = thread.origin === 'match' && thread.state === 'open';
  const hasUnread = isUnread(thread);
  const label = [
    partner.name,
    isMatch && 'match',
    hasUnread && `${unreadCount || 'marked'} unread`,
    isMuted && 'muted',
    preview.prefix + preview.text,
    timeText,
  ];

  return (
    <PersonRow
      {...toAvatarProps(partner)}
      accessibilityLabel={label.filter(Boolean).join(', ')}
      onPress={() => onOpen(thread)}
      onLongPress={() => {
        haptics.medium();
        onOpenMenu(thread);
      }}
      nameAccessory={
        <>
          {isMatch && <Tag label="Match" />}
          {isMuted && <Icon name="bell-off" size={MUTED_ICON_SIZE} color="secondary" />}
          <Text variant="caption" color="secondary" style={styles.time}>
            {timeText}
          </Text>
        </>
      }
      subtitle={
        <Text
          variant={hasUnread ? 'bodySmallStrong' : 'bodySmall'}
          color={hasUnread ? 'text' : 'secondary'}
        >
          <Text variant="bodySmall" color={preview.color}>
            {preview.prefix}
          </Text>
          {preview.text}
        </Text>
      }
      subtitleAccessory={
        unreadCount > 0 ? <Badge count={unreadCount} /> : hasUnread && <View style={styles.dot} />
      }
    />
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  time: { marginLeft: 'auto' },
  dot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    marginHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
