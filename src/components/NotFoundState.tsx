import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { EmptyState } from '../design-system';

/** Replaces the content of a screen whose subject no longer exists, and leads back. */
export function NotFoundState(
  props: Pick<ComponentProps<typeof EmptyState>, 'icon' | 'title' | 'message'>,
) {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      palette="muted"
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
