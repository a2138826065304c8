import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { Button, haptics } from '../design-system';
import { useIsOnline } from '../hooks/useIsOnline';
import { setFollowing } from '../services/api/people';
import type { Schemas } from '../services/api/types';
import { showErrorToast } from './showErrorToast';

type FollowButtonProps = Schemas['PersonEntry'] &
  Pick<ComponentProps<typeof Button>, 'size' | 'style'>;

/** Follows or unfollows `person`. It shows the new state at once, and reverts on failure. */
export function FollowButton({ person, isFollowing, size = 'small', style }: FollowButtonProps) {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (change: { userId: string; isFollowing: boolean }) =>
      setFollowing(change.userId, change.isFollowing),
    // Rapid presses reach the server in order.
    scope: { id: 'follows' },
    onError: showErrorToast,
  });
  // A recycled list row can show another person while its request is pending.
  const isShownAsFollowing =
    isPending && variables.userId === person.id ? variables.isFollowing : isFollowing;

  return (
    <Button
      size={size}
      style={style}
      label={isShownAsFollowing ? 'Following' : 'Follow'}
      accessibilityLabel={`${isShownAsFollowing ? 'Unfollow' : 'Follow'} ${person.name}`}
      variant={isShownAsFollowing ? 'secondary' : 'primary'}
      disabled={!useIsOnline()}
      onPress={() => {
        haptics.light();
        mutate({ userId: person.id, isFollowing: !isShownAsFollowing });
      }}
    />
  );
}
