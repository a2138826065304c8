import { randomUUID } from 'expo-crypto';
import { createPersistedStore } from '../createPersistedStore';
import { deleteLocalMedia, type LocalMedia } from '../media/localMedia';

export interface PostDraft {
  /** The idempotency key. It is set at the first attempt and kept for every retry. */
  clientPostId: string | null;
  body: string;
  interestIds: string[];
  media: LocalMedia[];
}

const EMPTY_DRAFT: PostDraft = { clientPostId: null, body: '', interestIds: [], media: [] };

/** The one unpublished post. Every change is saved, so it survives a failure or an app kill. */
export const usePostDraftStore = createPersistedStore('postDraft', EMPTY_DRAFT);

export function updatePostDraft(changes: Partial<PostDraft>): void {
  usePostDraftStore.setState(changes);
}

export function hasDraftContent({ body, media }: PostDraft): boolean {
  return body.trim() !== '' || media.length > 0;
}

export function getOrCreateClientPostId(): string {
  const clientPostId = usePostDraftStore.getState().clientPostId ?? randomUUID();
  updatePostDraft({ clientPostId });
  return clientPostId;
}

export function addDraftMedia(addedMedia: LocalMedia[]): void {
  usePostDraftStore.setState(({ media }) => ({ media: [...media, ...addedMedia] }));
}

export function removeDraftMedia(removedMedia: LocalMedia): void {
  usePostDraftStore.setState(({ media }) => ({
    media: media.filter(({ id }) => id !== removedMedia.id),
  }));
  deleteLocalMedia([removedMedia]);
}

export function clearPostDraft(): void {
  const { media } = usePostDraftStore.getState();
  updatePostDraft(EMPTY_DRAFT);
  deleteLocalMedia(media);
}
