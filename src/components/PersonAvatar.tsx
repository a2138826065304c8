import { Avatar, type AvatarProps } from '../design-system';
import { resolveApiUrl } from '../services/api/client';
import type { Portrait } from './portraits';

/** Converts a person from the API to the props of `Avatar`, which `PersonRow` also takes. */
export function toAvatarProps({ name, appearance, photo }: Portrait): AvatarProps {
  return {
    name,
    appearance,
    photo: photo && { ...photo, thumbnailUrl: resolveApiUrl(photo.thumbnailUrl ?? photo.url) },
  };
}

export function PersonAvatar({ person, size }: { person: Portrait; size?: number }) {
  return <Avatar {...toAvatarProps(person)} size={size} />;
}
