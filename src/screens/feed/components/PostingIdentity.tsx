import { toAvatarProps } from '../../../components/PersonAvatar';
import { getPublicPortrait } from '../../../components/portraits';
import { useMember } from '../../../contexts/AccountContext';
import { Icon, PersonRow, sizes } from '../../../design-system';

/** The name and avatar that others will see on the post. */
export function PostingIdentity() {
  const { profile } = useMember();
  const { isAnonymous } = profile;
  return (
    <PersonRow
      {...toAvatarProps(getPublicPortrait(profile))}
      avatarSize={sizes.avatarSmall}
      nameAccessory={
        isAnonymous && <Icon name="eye-off" color="secondary" size={sizes.iconSmall} />
      }
      subtitle={isAnonymous ? 'Posting anonymously' : 'Posting with your name'}
    />
  );
}
