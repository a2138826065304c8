import { useState } from 'react';
import { NotFoundState } from '../../components/NotFoundState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PostList } from '../../components/posts/PostList';
import { PostListSkeleton } from '../../components/posts/PostListSkeleton';
import { QueryState } from '../../components/QueryState';
import { EmptyState, FilterChipRow, Screen, ScreenHeader } from '../../design-system';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { InterestPeopleList } from './components/InterestPeopleList';
import { InterestSummary } from './components/InterestSummary';
import { useInterest } from './hooks/useInterest';

const SECTIONS = [
  { value: 'posts', label: 'Posts' },
  { value: 'people', label: 'People here' },
] as const;

export function InterestScreen({ navigation, route }: ScreenProps<'Interest'>) {
  const { interestId } = route.params;
  const interestQuery = useInterest(interestId);
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('posts');

  function renderSection(interest: Schemas['CatalogInterest']) {
    const listProps = {
      header: (
        <>
          <InterestSummary interest={interest} />
          <FilterChipRow options={SECTIONS} value={section} onChange={setSection} />
        </>
      ),
      onRefresh: () => void interestQuery.refetch(),
    };
    if (section === 'people') return <InterestPeopleList {...listProps} interestId={interestId} />;
    return (
      <PostList
        {...listProps}
        source={{ type: 'interest', interestId }}
        empty={
          <EmptyState
            icon="edit-3"
            title="No posts yet"
            message="Get things going with a thought, a photo or a question."
            action={{
              label: 'Write the first post',
              onPress: () => navigation.navigate('ComposePost', { interestId }),
            }}
          />
        }
      />
    );
  }

  return (
    <Screen edges={['top']}>
      <ScreenHeader title={interestQuery.data?.name} onBack={() => navigation.goBack()} />
      <OfflineBanner />
      <QueryState
        query={interestQuery}
        skeleton={<PostListSkeleton />}
        notFound={
          <NotFoundState
            icon="compass"
            title="We can’t find that interest"
            message="The link may be out of date."
          />
        }
      >
        {renderSection}
      </QueryState>
    </Screen>
  );
}
