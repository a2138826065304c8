import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  ChipGroup,
  SearchField,
  SectionHeading,
  sizes,
  Skeleton,
  spacing,
} from '../../design-system';
import { useInterestCatalog } from '../../hooks/useInterestCatalog';
import { LIMITS } from '../../services/api/limits.generated';
import type { Schemas } from '../../services/api/types';
import { groupByCategory, searchInterests } from '../../utils/interestSearch';
import { QueryState } from '../QueryState';
import { InterestCheckboxes, type InterestSelection } from './InterestCheckboxes';
import { NoInterestsFound } from './NoInterestsFound';

type CatalogInterest = Schemas['CatalogInterest'];

const COLLAPSED_INTEREST_COUNT = 7;
const SKELETON_CHIP_WIDTHS = [72, 104, 80, 64, 96, 120, 76];
const SKELETON_SECTION_COUNT = 3;

interface InterestPickerProps extends InterestSelection {
  /** A group above the categories, such as the user's own interests. */
  featured?: { title: string; ids: readonly string[] };
}

/** A search field over the catalog's chips. It does not scroll: put it in a `FormScrollView`. */
export function InterestPicker({ featured, ...selection }: InterestPickerProps) {
  const catalogQuery = useInterestCatalog();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  function renderCatalog(catalog: CatalogInterest[]) {
    if (deferredSearchText.trim() !== '') {
      const results = searchInterests(catalog, deferredSearchText);
      if (results.length > 0) return <Section title="Results" interests={results} {...selection} />;
      return <NoInterestsFound onClearSearch={() => setSearchText('')} />;
    }

    const featuredInterests = catalog.filter(({ id }) => featured?.ids.includes(id));
    const isFeatured = (interest: CatalogInterest) => featuredInterests.includes(interest);
    return (
      <>
        {featured && featuredInterests.length > 0 && (
          <Section title={featured.title} interests={featuredInterests} {...selection} />
        )}
        {groupByCategory(catalog.filter((interest) => !isFeatured(interest))).map((group) => (
          <Section key={group.category} isCollapsible {...group} {...selection} />
        ))}
      </>
    );
  }

  return (
    <View style={styles.picker}>
      <SearchField
        label="Search interests"
        value={searchText}
        onChangeText={setSearchText}
        maxLength={LIMITS.searchQueryMaxLength}
      />
      <QueryState query={catalogQuery} skeleton={<CatalogSkeleton />}>
        {renderCatalog}
      </QueryState>
    </View>
  );
}

interface SectionProps extends InterestSelection {
  title: string;
  interests: CatalogInterest[];

  isCollapsible?: boolean;
}

function Section({ title, interests, isCollapsible, ...selection }: SectionProps) {
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  // An interest that was picked from search results stays visible, also once it is removed.
  const [initiallySelectedIds] = useState(selection.selectedIds);
  const visibleInterests = interests.filter(
    ({ id }, index) =>
      isExpanded || index < COLLAPSED_INTEREST_COUNT || initiallySelectedIds.includes(id),
  );
  const hiddenCount = interests.length - visibleInterests.length;

  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <InterestCheckboxes interests={visibleInterests} {...selection}>
        {hiddenCount > 0 && (
          <Chip
            label={`+${hiddenCount} more`}
            accessibilityLabel={`Show ${hiddenCount} more in ${title}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </InterestCheckboxes>
    </View>
  );
}

function CatalogSkeleton() {
  return (
    <View style={styles.picker}>
      {Array.from({ length: SKELETON_SECTION_COUNT }, (_, sectionIndex) => (
        <View key={sectionIndex} style={styles.section}>
          <Skeleton width="30%" height={spacing.xl} />
          <ChipGroup>
            {SKELETON_CHIP_WIDTHS.map((width) => (
              <Skeleton key={width} width={width} height={sizes.chip} />
            ))}
          </ChipGroup>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, gap: spacing.xl },
  section: { gap: spacing.sm },
});
