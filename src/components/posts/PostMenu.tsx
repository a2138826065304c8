import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useMember } from '../../contexts/AccountContext';
import { ActionSheet, ConfirmSheet, type SheetAction, showToast } from '../../design-system';
import { setFollowing } from '../../services/api/people';
import { deletePost, type Post } from '../../services/api/posts';
import { SafetySheet } from '../safety/SafetySheet';
import { showErrorToast } from '../showErrorToast';

interface PostMenuProps {
  post: Post;
  onClose: () => void;
}

export function PostMenu(props: PostMenuProps) {
  const isOwnPost = useMember().id === props.post.author.id;
  return isOwnPost ? <OwnPostMenu {...props} /> : <OtherPostMenu {...props} />;
}

function OwnPostMenu({ post, onClose }: PostMenuProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deletePost(post.id),
    onSuccess: () => {
      onClose();
      showToast({ tone: 'success', message: 'Post deleted.' });
    },
    onError: showErrorToast,
  });

  if (isConfirming) {
    return (
      <ConfirmSheet
        isOpen
        isDanger
        title="Delete this post?"
        message="It will be gone for everyone, and you can’t bring it back."
        confirmLabel="Delete"
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={onClose}
      />
    );
  }
  const deleteAction: SheetAction = {
    label: 'Delete post',
    icon: 'trash-2',
    isDanger: true,
    keepsSheetOpen: true,
    onPress: () => setIsConfirming(true),
  };
  return <ActionSheet isOpen title="Your post" actions={[deleteAction]} onClose={onClose} />;
}

/** Runs after the menu has closed, so a toast reports the outcome. */
function toggleFollow({ author, isFollowingAuthor }: Post): void {
  const message = `${isFollowingAuthor ? 'Unfollowed' : 'Following'} ${author.name}.`;
  setFollowing(author.id, !isFollowingAuthor).then(
    () => showToast({ tone: 'success', message }),
    showErrorToast,
  );
}

function OtherPostMenu({ post, onClose }: PostMenuProps) {
  const navigation = useNavigation();
  const messageAction: SheetAction = {
    label: 'Message',
    icon: 'message-circle',
    onPress: () => navigation.navigate('Thread', { userId: post.author.id }),
  };
  const followAction: SheetAction = {
    label: post.isFollowingAuthor ? 'Unfollow' : 'Follow',
    icon: post.isFollowingAuthor ? 'user-minus' : 'user-plus',
    pastel: 'green',
    onPress: () => toggleFollow(post),
  };
  return (
    <SafetySheet
      target={{ type: 'post', id: post.id, person: post.author }}
      actions={post.canMessageAuthor ? [messageAction, followAction] : [followAction]}
      onClose={onClose}
    />
  );
}
