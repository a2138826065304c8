import { EmptyState } from '../../../design-system';

/** A block, a deletion and an unknown id must look the same. */
export function UnavailableProfile({ onBack }: { onBack: () => void }) {
  return (
    <EmptyState
      icon="user-x"
      palette="muted"
      title="Profile unavailable"
      message="This person can’t be viewed right now."
      action={{ label: 'Go back', onPress: onBack }}
    />
  );
}
