import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useMember } from '../../contexts/AccountContext';
import { ActionSheet, ConfirmSheet, type SheetAction, showToast } from '../../design-system';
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

function OtherPostMenu({ post, onClose }: PostMenuProps) {
  const navigation = useNavigation();
  const messageAction: SheetAction = {
    label: 'Message',
    icon: 'message-circle',
    onPress: () => navigation.navigate('Thread', { userId: post.author.id }),
  };
  return (
    <SafetySheet
      target={{ type: 'post', id: post.id, person: post.author }}
      actions={post.canMessageAuthor ? [messageAction] : []}
      onClose={onClose}
    />
  );
}
