import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useMediaUploads } from '../../../components/media/useMediaUploads';
import { haptics, showToast } from '../../../design-system';
import { getErrorText } from '../../../services/api/errorMessages';
import { createPost, type Post } from '../../../services/api/posts';
import {
  clearPostDraft,
  getOrCreateClientPostId,
  hasDraftContent,
  type PostDraft,
  updatePostDraft,
  usePostDraftStore,
} from '../../../services/posts/postDraftStore';
import { type DraftErrors, getDraftErrors, getLengthError } from '../draftRules';

/** False if the server answered a retry with a post that it had stored before the user's edits. */
function isPostOfDraft(post: Post, { body, media }: PostDraft): boolean {
  const joinTypes = (items: { type: string }[]) => items.map(({ type }) => type).join();
  return post.body === body.trim() && joinTypes(post.media) === joinTypes(media);
}

function settleDraft(post: Post, draft: PostDraft): void {
  if (isPostOfDraft(post, draft)) {
    clearPostDraft();
    haptics.success();
    showToast({ tone: 'success', message: 'Posted.' });
  } else {
    updatePostDraft({ clientPostId: null });
    showToast({ message: 'Your earlier version was already posted. We kept this one as a draft.' });
  }
}

/** The draft, its uploads and its publication. `initialInterestId` tags a draft that is new. */
export function usePostForm(initialInterestId: string | undefined, onPosted: () => void) {
  const draft = usePostDraftStore();
  const { uploads, retry, uploadAll } = useMediaUploads(draft.media);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  useEffect(() => {
    if (hasDraftContent(usePostDraftStore.getState())) return;
    const interestIds = initialInterestId ? [initialInterestId] : [];
    updatePostDraft({ interestIds, clientPostId: null });
  }, [initialInterestId]);

  const navigation = useNavigation();
  const mutation = useMutation({
    mutationFn: async ({ body, interestIds }: PostDraft) => {
      const clientPostId = getOrCreateClientPostId();
      const mediaKeys = (await uploadAll()).map(({ key }) => key);
      return createPost({ clientPostId, body, interestIds, mediaKeys });
    },
    // Unlike the callbacks of `mutate`, these also run after the screen has closed.
    onSuccess: settleDraft,
    onError: () => {
      if (navigation.isFocused() || !hasDraftContent(usePostDraftStore.getState())) return;
      showToast({ tone: 'error', message: 'Your post wasn’t published. We kept it as a draft.' });
    },
  });

  function submit(): void {
    Keyboard.dismiss();
    const { body: bodyError, interests: interestsError } = getDraftErrors(draft);
    const isInvalid = Boolean(bodyError ?? interestsError);
    setHasSubmitted(isInvalid);
    if (!isInvalid) return mutation.mutate(draft, { onSuccess: onPosted });
    haptics.warning();
    // Attachments can push the tags and their error off the screen.
    if (interestsError && draft.media.length > 0) showToast({ message: interestsError });
  }

  const errors: DraftErrors = hasSubmitted
    ? getDraftErrors(draft)
    : { body: getLengthError(draft.body) };
  const failure = uploads.find((upload) => upload.status === 'failed')?.error ?? mutation.error;

  return {
    draft,
    errors,
    uploads,
    retryUpload: retry,
    submit,
    isPosting: mutation.isPending,
    failureMessage: failure ? getErrorText(failure) : null,
  };
}
