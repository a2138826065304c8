import { EmptyState } from '../../design-system';

export function NoInterestsFound({ onClearSearch }: { onClearSearch: () => void }) {
  return (
    <EmptyState
      icon="search"
      title="Nothing by that name"
      message="Try a broader word, like music or food."
      action={{ label: 'Browse all interests', onPress: onClearSearch }}
    />
  );
}
