import { OfflineBanner } from '../../components/OfflineBanner';
import { interestCategories, Screen, ScreenHeader, useBottomOffset } from '../../design-system';
import type { ScreenProps } from '../../navigation/types';
import { CatalogScrollView } from './components/CatalogScrollView';
import { InterestRows } from './components/InterestRows';

export function InterestCategoryScreen({ navigation, route }: ScreenProps<'InterestCategory'>) {
  const { category } = route.params;
  return (
    <Screen edges={['top']}>
      <ScreenHeader title={interestCategories[category].title} onBack={() => navigation.goBack()} />
      <OfflineBanner />
      <CatalogScrollView bottomInset={useBottomOffset()}>
        {(catalog) => (
          <InterestRows interests={catalog.filter((interest) => interest.category === category)} />
        )}
      </CatalogScrollView>
    </Screen>
  );
}
