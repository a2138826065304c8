import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useTimeout } from '../../hooks/useTimeout';
import { type ChatRow, getRowSequence } from './chatRows';

/** Within this distance of the end, the list follows new content. */
const FOLLOW_DISTANCE = 120;
/** The rows that show above the one at which the list opens. */
const CONTEXT_ROW_COUNT = 1;
const HIGHLIGHT_DURATION_MS = 2_500;

/** A request to show one message. A new object repeats the request. */
export interface MessageFocus {
  sequence: number;
}

interface ChatScrollOptions {
  rows: readonly ChatRow[];
  newestSequence: number;
  /** The id of the newest outbox entry. Sending scrolls to the end. */
  newestEchoId: string | undefined;
  focus: MessageFocus | null;
  /** The end of the list is not the end of the conversation. */
  hasNewer: boolean;
}

/** Opens the list at the focused message, the unread divider or the end, and follows the end. */
export function useChatScroll({
  rows,
  newestSequence,
  newestEchoId,
  focus,
  hasNewer,
}: ChatScrollOptions) {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const findFocusIndex = () =>
    focus ? rows.findIndex((row) => getRowSequence(row) === focus.sequence) : -1;
  const [initialIndex] = useState(() =>
    focus ? findFocusIndex() : rows.findIndex((row) => row.type === 'unread'),
  );
  const [initialFocus] = useState(focus);
  const isFollowingRef = useRef(initialIndex < 0);
  const [isLoaded, setIsLoaded] = useState(false);
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0 });
  /** The newest sequence at the moment when the user left the end of the list. */
  const [departureSequence, setDepartureSequence] = useState<number | null>(null);
  const [expiredFocus, setExpiredFocus] = useState<MessageFocus | null>(null);

  function scrollToNewest(): void {
    isFollowingRef.current = true;
    setDepartureSequence(null);
    listRef.current?.scrollToEnd({ animated: true });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const { offset, contentHeight } = lastScrollRef.current;
    lastScrollRef.current = { offset: contentOffset.y, contentHeight: contentSize.height };
    // The list also moves itself when its content is resized, which must not end the following.
    const isScrollingBack = contentOffset.y < offset && contentSize.height === contentHeight;
    if (distance <= FOLLOW_DISTANCE) isFollowingRef.current = !hasNewer;
    else if (isScrollingBack) isFollowingRef.current = false;
    setDepartureSequence(isFollowingRef.current ? null : (departureSequence ?? newestSequence));
  }

  /** Keeps the newest row visible when the content grows or the keyboard shrinks the list. */
  function handleResize(): void {
    if (isFollowingRef.current)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  const scrollToFocus = useEffectEvent(() => {
    const index = findFocusIndex();
    if (index < 0 || focus === initialFocus) return;
    isFollowingRef.current = false;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });

  function handleLoad(): void {
    setIsLoaded(true);
    // A list that opens at the unread divider may already show its end, and then never scrolls.
    const isEndVisible = listRef.current?.computeVisibleIndices().endIndex === rows.length - 1;
    if (isEndVisible && !focus && !hasNewer) isFollowingRef.current = true;
    handleResize();
  }

  useEffect(() => {
    if (focus && isLoaded) scrollToFocus();
  }, [focus, isLoaded]);
  useTimeout(isLoaded ? focus : null, HIGHLIGHT_DURATION_MS, () => setExpiredFocus(focus));

  const previousEchoIdRef = useRef(newestEchoId);
  useEffect(() => {
    if (newestEchoId === undefined || newestEchoId === previousEchoIdRef.current) return;
    previousEchoIdRef.current = newestEchoId;
    if (isFollowingRef.current) return;
    isFollowingRef.current = true;
    listRef.current?.scrollToEnd({ animated: true });
  }, [newestEchoId]);

  return {
    listRef,
    departureSequence,
    highlightedSequence: focus && focus !== expiredFocus ? focus.sequence : null,
    scrollToNewest,
    listProps: {
      initialScrollIndex:
        initialIndex < 0 ? undefined : Math.max(initialIndex - CONTEXT_ROW_COUNT, 0),
      onScroll: handleScroll,
      onLayout: handleResize,
      onContentSizeChange: handleResize,
      onLoad: handleLoad,
    },
  };
}
