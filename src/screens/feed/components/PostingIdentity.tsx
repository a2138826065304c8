import { toAvatarProps } from '../../../components/PersonAvatar';
import { useMember } from '../../../contexts/AccountContext';
import { Icon, PersonRow, sizes } from '../../../design-system';

/** The name and avatar that others will see on the post. */
export function PostingIdentity() {
  const { isAnonymous, anonymousHandle, displayName, photo } = useMember().profile;
  const avatarProps = toAvatarProps(
    isAnonymous
      ? { name: anonymousHandle, appearance: 'anonymous', photo: null }
      : { name: displayName, appearance: 'named', photo },
  );
  return (
    <PersonRow
      {...avatarProps}
      avatarSize={sizes.avatarSmall}
      nameAccessory={
        isAnonymous && <Icon name="eye-off" color="secondary" size={sizes.iconSmall} />
      }
      subtitle={isAnonymous ? 'Posting anonymously' : 'Posting with your name'}
    />
  );
}
