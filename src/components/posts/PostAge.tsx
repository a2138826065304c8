import { minutesToMilliseconds } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { Text } from '../../design-system';
import { formatAge } from '../../utils/time';

function subscribeToMinutes(listener: () => void): () => void {
  const timer = setInterval(listener, minutesToMilliseconds(1));
  return () => clearInterval(timer);
}

/** The age of a post. It keeps itself current, because its memoized row does not render again. */
export function PostAge({ createdAt }: { createdAt: string }) {
  const ageText = useSyncExternalStore(subscribeToMinutes, () => formatAge(createdAt));
  return (
    <Text variant="caption" color="secondary">
      {ageText}
    </Text>
  );
}
