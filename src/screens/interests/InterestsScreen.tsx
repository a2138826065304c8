import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { NoInterestsFound } from '../../components/interests/NoInterestsFound';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, ScreenHeader, SearchField, spacing, useTabBarInset } from '../../design-system';
import { LIMITS } from '../../services/api/limits.generated';
import type { Schemas } from '../../services/api/types';
import { searchInterests } from '../../utils/interestSearch';
import { CatalogOverview } from './components/CatalogOverview';
import { CatalogScrollView } from './components/CatalogScrollView';
import { InterestRows } from './components/InterestRows';

const RESULT_MAX_COUNT = 30;

export function InterestsScreen() {
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText).trim();

  function renderCatalog(catalog: Schemas['CatalogInterest'][]) {
    if (deferredSearchText === '') return <CatalogOverview catalog={catalog} />;
    const results = searchInterests(catalog, deferredSearchText);
    if (results.length > 0) return <InterestRows interests={results.slice(0, RESULT_MAX_COUNT)} />;
    return <NoInterestsFound onClearSearch={() => setSearchText('')} />;
  }

  return (
    <Screen edges={['top']}>
      <ScreenHeader title="Interests" />
      <OfflineBanner />
      <SearchField
        label="Search interests"
        value={searchText}
        onChangeText={setSearchText}
        maxLength={LIMITS.searchQueryMaxLength}
        style={styles.search}
      />
      {/* The key resets the scroll offset for each search. */}
      <CatalogScrollView key={deferredSearchText} bottomInset={useTabBarInset()}>
        {renderCatalog}
      </CatalogScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
