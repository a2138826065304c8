import type { ReactElement } from 'react';
import { PersonEntryList } from '../../../components/lists/PersonEntryList';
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
    <PersonEntryList
      {...listProps}
      list={useCursorList(getInterestPeopleSource(interestId))}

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
