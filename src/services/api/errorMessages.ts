import { ApiError, type ApiErrorCode } from './ApiError';
import { LIMITS } from './limits.generated';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES: Record<ApiErrorCode, string> = {
  unreachable: 'We can’t reach Quindi right now. Check your connection and try again.',
  cancelled: 'That was cancelled.',
  unexpected_response: 'Quindi is having trouble right now. Please try again soon.',
  malformed_request: FALLBACK_MESSAGE,
  internal_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: 'Quindi is having trouble right now. Please try again soon.',
  rate_limited: 'That’s a lot at once. Please wait a little and try again.',
  not_found: 'This isn’t available anymore.',
  forbidden: 'You don’t have access to this.',
  invalid_input: 'That doesn’t look right. Check it and try again.',
  text_too_long: 'That’s a bit too long. Shorten it and try again.',
  payload_too_large: 'That’s too large to send.',

  unauthorized: 'Please sign in again.',
  suspended: 'Your account is suspended.',
  invalid_code: 'That code isn’t right, or it has expired. Try again or get a new one.',
  resend_too_soon: 'We just sent you a code. Give it a moment to arrive.',
  mail_unavailable: 'We couldn’t send the e-mail. Please try again in a moment.',
  invalid_apple_token: 'Apple couldn’t confirm it’s you. Please try again.',
  apple_unavailable: 'We can’t reach Apple right now. Try again, or use your e-mail.',

  profile_required: 'Finish your profile first.',
  underage: `Quindi is for adults ${LIMITS.minimumAgeYears} and over.`,
  age_confirmation_required: `Please confirm that you’ve turned ${LIMITS.minimumAgeYears}.`,
  too_few_interests: `Keep at least ${LIMITS.interestMinCount} interests so we can match you.`,
  too_many_interests: `You can have up to ${LIMITS.interestMaxCount} interests. Remove one first.`,

  session_closed: 'This chat has ended.',
  already_answered: 'You’ve already answered this one.',
  already_voted: 'You’ve already made your choice.',
  dm_not_allowed: 'This person isn’t taking new messages.',
  thread_read_only: 'You can’t reply to this conversation.',
  block_permanent: 'A block from an anonymous chat can’t be undone.',
  report_resolved: 'Another moderator has already handled this report.',

  empty_post: 'Write something, or add a photo, a video or a voice note.',
  too_few_tags: 'Tag an interest so the right people see this.',
  too_many_tags: `A post can have up to ${LIMITS.postInterestMaxCount} interests. Remove one first.`,
  mixed_attachments: 'A post can have photos, a video or a voice note, but only one kind.',

  invalid_attachment: 'We couldn’t attach that. Remove it and add it again.',
  unsupported_media: 'We can’t use that kind of file. Try another one.',
  storage_unavailable: 'We couldn’t store that file. Try again soon.',
  too_many_photos: `A post can have up to ${LIMITS.postPhotoMaxCount} photos.`,
  photo_too_large: `That photo is too large. The limit is ${LIMITS.photoMaxBytes / BYTES_PER_MEGABYTE} MB.`,
  video_too_large: `That video is too large. The limit is ${LIMITS.videoMaxBytes / BYTES_PER_MEGABYTE} MB.`,
  video_too_long: `Videos can be up to ${LIMITS.videoMaxSeconds} seconds long.`,
  voice_too_long: `Voice notes can be up to ${LIMITS.voiceMaxSeconds / 60} minutes long.`,
};

/** Returns the text that a user sees for `code`. A newer server can send a code that is not listed. */
export function getErrorCodeText(code: ApiErrorCode): string {
  return MESSAGES[code] ?? FALLBACK_MESSAGE;
}

export function getErrorText(error: unknown): string {
  return error instanceof ApiError ? getErrorCodeText(error.code) : FALLBACK_MESSAGE;
}
