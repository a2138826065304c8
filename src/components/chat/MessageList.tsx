import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Spinner } from '../../design-system';
import { ListCell } from '../lists/ListCell';
import { ChatContext, type ChatOptions } from './ChatContext';
import { type BubbleSource, type ChatRow, getRowSequence } from './chatRows';
import { ChatRowView } from './ChatRowView';
import { JumpToNewestButton } from './JumpToNewestButton';
import { type MessageActionOptions, MessageActionSheet } from './MessageActionSheet';
import { useAnnouncements } from './useAnnouncements';
import { type ChatRowSource, isPartnerText, useChatRows } from './useChatRows';
import { type MessageFocus, useChatScroll } from './useChatScroll';

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

/** In list heights. */
const PAGING_THRESHOLD = 0.5;

interface MessageListProps extends ChatOptions, ChatRowSource, MessageActionOptions {
  /** Shown above the first message of the conversation. */
  header?: ReactElement;
  focus?: MessageFocus | null;
  isLoadingOlder?: boolean;
  onLoadOlder?: () => void;
  onLoadNewer?: () => void;
  /** Called instead of scrolling while `hasNewer` is true. */
  onShowNewest?: () => void;
}

const getRowId = (row: ChatRow) => row.id;
const getRowType = (row: ChatRow) => row.type;

/** The messages of a session or a thread, with the outbox's echoes and the typing bubble. */
export function MessageList(props: MessageListProps) {
  const { messages, header, focus = null, hasNewer = false } = props;
  const { partnerName, masksOffensiveWords, hasTappableLinks, blursPhotos } = props;
  const { onAnswerIcebreaker, onOpenCommonCard, onPressQuote, onReply } = props;
  const [selectedSource, setSelectedSource] = useState<BubbleSource | null>(null);
  const chat = useMemo(
    () => ({
      partnerName,
      masksOffensiveWords,
      hasTappableLinks,
      blursPhotos,
      onAnswerIcebreaker,
      onOpenCommonCard,
      onPressQuote,
      onReply,
      onOpenActions: setSelectedSource,
    }),
    [
      partnerName,
      masksOffensiveWords,
      hasTappableLinks,
      blursPhotos,
      onAnswerIcebreaker,
      onOpenCommonCard,
      onPressQuote,
      onReply,
    ],
  );

  const newestMessage = messages.at(-1);
  const { rows, newestEchoId } = useChatRows(props);
  const { listRef, listProps, departureSequence, highlightedSequence, scrollToNewest } =
    useChatScroll({
      rows,
      newestSequence: newestMessage?.sequence ?? 0,
      newestEchoId,
      focus,
      hasNewer,
    });
  useAnnouncements(hasNewer ? undefined : newestMessage, chat);

  const newCount =
    departureSequence === null || hasNewer
      ? 0
      : messages.filter((message) => message.sequence > departureSequence && isPartnerText(message))
          .length;

  function renderRow({ item }: { item: ChatRow }) {
    if (item.type === 'header') return <View style={styles.header}>{header}</View>;
    const isHighlighted =
      highlightedSequence !== null && getRowSequence(item) === highlightedSequence;
    return <ChatRowView {...item} isHighlighted={isHighlighted} />;
  }

  return (
    <View style={styles.container}>
      <ChatContext value={chat}>
        <FlashList
          {...listProps}
          ref={listRef}
          testID="message-list"
          data={rows}
          renderItem={renderRow}
          CellRendererComponent={ListCell}
          keyExtractor={getRowId}
          getItemType={getRowType}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          onStartReached={props.onLoadOlder}
          onStartReachedThreshold={PAGING_THRESHOLD}
          onEndReached={props.onLoadNewer}
          onEndReachedThreshold={PAGING_THRESHOLD}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </ChatContext>
      {props.isLoadingOlder && (
        <View style={styles.spinner}>
          <Spinner size="small" accessibilityLabel="Loading earlier messages" />
        </View>
      )}
      {(hasNewer || departureSequence !== null) && (
        <JumpToNewestButton
          newCount={newCount}
          onPress={hasNewer && props.onShowNewest ? props.onShowNewest : scrollToNewest}
        />
      )}
      {selectedSource && (
        <MessageActionSheet
          source={selectedSource}
          chat={chat}
          getMessageActions={props.getMessageActions}
          onReact={props.onReact}
          onClose={() => setSelectedSource(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter },
  // Padding on the content would show part of a loading row, which would then anchor the scroll.
  header: { paddingTop: spacing.md },
  spinner: { position: 'absolute', top: spacing.md, alignSelf: 'center', pointerEvents: 'none' },
});
