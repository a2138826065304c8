import { getErrorCodeText } from '../../services/api/errorMessages';
import { LIMITS } from '../../services/api/limits.generated';
import type { LocalMedia } from '../../services/media/localMedia';
import { hasDraftContent, type PostDraft } from '../../services/posts/postDraftStore';
import { countCharacters, formatCount } from '../../utils/text';

export type DraftErrors = Partial<Record<'body' | 'interests', string>>;

export function getLengthError(body: string): string | undefined {
  const excessCount = countCharacters(body) - LIMITS.postMaxLength;
  if (excessCount <= 0) return undefined;
  return `A post can have up to ${formatCount(LIMITS.postMaxLength, 'character')}. Remove ${excessCount} to post it.`;
}

/** The reasons why `draft` cannot be published, by field. */
export function getDraftErrors(draft: PostDraft): DraftErrors {
  const hasEnoughTags = draft.interestIds.length >= LIMITS.postInterestMinCount;
  return {
    body: hasDraftContent(draft) ? getLengthError(draft.body) : getErrorCodeText('empty_post'),
    interests: hasEnoughTags ? undefined : getErrorCodeText('too_few_tags'),
  };
}

/** The reason why one more attachment of `type` cannot join `media`. */
export function getAttachmentError(
  media: readonly LocalMedia[],
  type: LocalMedia['type'],
): string | undefined {
  const currentType = media[0]?.type;
  if (currentType === undefined) return undefined;
  if (currentType !== type) return getErrorCodeText('mixed_attachments');
  if (type === 'video') return 'A post can have one video. Remove this one to pick another.';
  if (type === 'voice') return 'A post can have one voice note. Remove this one to record again.';
  const isFull = media.length >= LIMITS.postPhotoMaxCount;
  return isFull ? getErrorCodeText('too_many_photos') : undefined;
}
