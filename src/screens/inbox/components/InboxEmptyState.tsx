import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../design-system';
import type { InboxFilter } from '../../../services/threads/threadCache';

const CONTENT = {
  all: {
    icon: 'message-circle',
    title: 'No conversations yet',
    message: 'When you and a match both say yes, your chat carries on here.',
  },
  matches: {
    icon: 'heart',
    title: 'No matches yet',
    message: 'Fifteen minutes and two yeses are all it takes.',
  },
  unread: { icon: 'check', title: 'All caught up', message: 'You’ve read everything.' },
  requests: {
    icon: 'inbox',
    title: 'No requests',
    message: 'Messages from people you don’t follow wait here.',
  },
} as const;

export function InboxEmptyState({
  filter,
  onShowAll,
}: {
  filter: InboxFilter;
  onShowAll: () => void;
}) {
  const navigation = useNavigation();
  const action =
    filter === 'all' || filter === 'matches'
      ? { label: 'Find a match', onPress: () => navigation.navigate('Tabs', { screen: 'Match' }) }
      : { label: 'See all conversations', onPress: onShowAll };
  return <EmptyState {...CONTENT[filter]} action={action} />;
}
