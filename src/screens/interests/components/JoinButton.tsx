import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { showErrorToast } from '../../../components/showErrorToast';
import { useMember } from '../../../contexts/AccountContext';
import { Button, haptics } from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { setInterestMembership } from '../../../services/api/interests';
import type { Schemas } from '../../../services/api/types';

interface JoinButtonProps extends Pick<ComponentProps<typeof Button>, 'size' | 'style'> {
  interest: Schemas['Interest'];
}

/** Adds the interest to the user's matching interests, or removes it. */
export function JoinButton({ interest, ...buttonProps }: JoinButtonProps) {
  const isMember = useMember().profile.interests.some(({ id }) => id === interest.id);
  const mutation = useMutation({
    mutationFn: () => setInterestMembership(interest.id, !isMember),
    onSuccess: () => haptics.light(),
    onError: showErrorToast,
  });
  const label = isMember ? 'Leave' : 'Join';
  return (
    <Button
      {...buttonProps}
      label={label}
      accessibilityLabel={`${label} ${interest.name}`}
      variant={isMember ? 'secondary' : 'primary'}
      isLoading={mutation.isPending}
      disabled={!useIsOnline()}
      onPress={() => mutation.mutate()}
    />
  );
}
