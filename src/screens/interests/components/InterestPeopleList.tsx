import type { ReactElement } from 'react';
import { PersonEntryRow, PersonListSkeleton } from '../../../components/PersonEntryRow';
import { PagedList } from '../../../components/posts/PagedList';
import { EmptyState } from '../../../design-system';
import { useCursorList } from '../../../hooks/useCursorList';
import { getInterestPeopleSource } from '../../../services/api/interests';

interface InterestPeopleListProps {
  interestId: string;
  header: ReactElement;
  onRefresh: () => void;
}

export function InterestPeopleList({ interestId, ...listProps }: InterestPeopleListProps) {
  return (
    <PagedList
      {...listProps}
      list={useCursorList(getInterestPeopleSource(interestId))}
      keyExtractor={({ person }) => person.id}
      renderItem={({ item }) => <PersonEntryRow {...item} />}
      skeleton={<PersonListSkeleton />}
      empty={
        <EmptyState
          icon="users"
          title="No one here yet"
          message="Join, and be the first person others find."
        />
      }
    />
  );
}
