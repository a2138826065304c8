import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem, ViewToken } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useMember } from '../../contexts/AccountContext';
import { useCursorList } from '../../hooks/useCursorList';
import {
  getPostListSource,
  keepFirstPostPage,
  type Post,
  type PostSource,
} from '../../services/api/posts';
import { PagedList } from '../lists/PagedList';
import { PostCard } from './PostCard';
import { PostListSkeleton } from './PostListSkeleton';
import { PostMenu } from './PostMenu';

/** Any row whose video can be tapped must count as viewable, or it could never leave the screen. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1, minimumViewTime: 0 };

const getPostId = (post: Post) => post.id;

/** Rows are recycled among posts of the same layout. */
const getPostLayout = (post: Post) => post.media[0]?.type ?? 'text';

/** Only a video depends on its visibility, so other rows do not render as the list scrolls. */
const hasVideo = (post: Post) => getPostLayout(post) === 'video';

interface PostListProps {
  source: PostSource;
  /** Scrolls with the posts. It has no gutter. */
  header?: ReactElement;
  empty: ReactElement;
  bottomInset?: number;
  /** Refreshes the data of `header` on a pull. */
  onRefresh?: () => void;
}

/** The scrolling body of a screen that lists posts, with each post's menu. */
export function PostList({ source, onRefresh, ...listProps }: PostListProps) {
  const list = useCursorList(getPostListSource(source));
  const listRef = useRef<FlashListRef<Post>>(null);
  const isFocused = useIsFocused();
  const viewerId = useMember().id;
  const [menuPost, setMenuPost] = useState<Post | null>(null);
  // Indexes, because FlashList reports no change when other posts move to the same indexes.
  const [viewableIndexes, setViewableIndexes] = useState<readonly (number | null)[]>([]);
  useScrollToTop(listRef);

  // Shows the viewer the post that they have just published.
  const newestPost = list.items[0];
  const ownNewestPostId = newestPost?.author.id === viewerId ? newestPost.id : undefined;
  useEffect(() => {
    if (ownNewestPostId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [ownNewestPostId]);

  const trackViewablePosts = useCallback((change: { viewableItems: ViewToken<Post>[] }) => {
    setViewableIndexes(change.viewableItems.map(({ index }) => index));
  }, []);

  const isAuthorLinked = source.type !== 'user';
  const currentInterestId = source.type === 'interest' ? source.interestId : undefined;
  const renderPost: ListRenderItem<Post> = useCallback(
    ({ item: post, index }) => (
      <PostCard
        post={post}
        isVideoOnScreen={hasVideo(post) && isFocused && viewableIndexes.includes(index)}
        isAuthorLinked={isAuthorLinked}
        currentInterestId={currentInterestId}
        onOpenMenu={setMenuPost}
      />
    ),
    [isFocused, viewableIndexes, isAuthorLinked, currentInterestId],
  );

  return (
    <>
      <PagedList
        {...listProps}
        ref={listRef}
        list={list}
        renderItem={renderPost}
        keyExtractor={getPostId}
        getItemType={getPostLayout}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackViewablePosts}
        skeleton={<PostListSkeleton />}
        onRefresh={() => {
          keepFirstPostPage(source);
          onRefresh?.();
        }}
      />
      {menuPost && <PostMenu post={menuPost} onClose={() => setMenuPost(null)} />}
    </>
  );
}
