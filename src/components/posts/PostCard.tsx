import { StackActions, useNavigation } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { View } from 'react-native';
import {
  ChipGroup,
  createStyles,
  IconButton,
  InterestChip,
  sizes,
  Text,
  Touchable,
} from '../../design-system';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Post } from '../../services/api/posts';
import { MediaAttachment } from '../media/MediaAttachment';
import { PersonAvatar } from '../PersonAvatar';
import { PostAge } from './PostAge';
import { PostBody } from './PostBody';

interface PostCardProps {
  post: Post;
  isVideoOnScreen: boolean;
  /** False on the author's own profile. */
  isAuthorLinked: boolean;
  /** The interest whose page shows the post. Its chip is not a link. */
  currentInterestId: string | undefined;
  onOpenMenu: (post: Post) => void;
}

function PostCardContent({
  post,
  isVideoOnScreen,
  isAuthorLinked,
  currentInterestId,
  onOpenMenu,
}: PostCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { author } = post;

  const identity = (
    <>
      <PersonAvatar person={author} size={sizes.avatarSmall} />
      <View style={styles.authorTexts}>
        <Text variant="label" numberOfLines={1}>
          {author.name}
        </Text>
        <PostAge createdAt={post.createdAt} />
      </View>
    </>
  );

  return (
    <View role="article" style={styles.card}>
      <View style={styles.header}>
        {isAuthorLinked ? (
          <Touchable
            role="link"
            accessibilityLabel={author.name}
            onPress={() => navigation.dispatch(StackActions.push('Profile', { userId: author.id }))}
            style={styles.author}
          >
            {identity}
          </Touchable>
        ) : (
          <View style={styles.author}>{identity}</View>
        )}
        <IconButton
          icon="more-horizontal"
          color="secondary"
          accessibilityLabel={`Options for the post by ${author.name}`}
          disabled={!isOnline}
          onPress={() => onOpenMenu(post)}
          style={styles.menuButton}
        />
      </View>
      {post.body !== '' && <PostBody postId={post.id} body={post.body} />}
      {post.media.length > 0 && <MediaAttachment media={post.media} isOnScreen={isVideoOnScreen} />}
      <ChipGroup style={styles.interests}>
        {post.interests.map(({ id, name, category }, index) => (
          // Index keys let a recycled row reuse its chips.
          <InterestChip
            key={index}
            size="small"
            label={name}
            category={category}
            onPress={
              id === currentInterestId
                ? undefined
                : () => navigation.dispatch(StackActions.push('Interest', { interestId: id }))
            }
          />
        ))}
      </ChipGroup>
    </View>
  );
}

/** Props are compared by value, because a refetch that shifts the list creates new post objects. */
export const PostCard = memo(
  PostCardContent,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

const useStyles = createStyles(({ colors, spacing }) => ({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  author: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  authorTexts: { flexShrink: 1 },
  menuButton: { marginRight: -spacing.md },
  interests: { marginTop: spacing.xxs },
}));
