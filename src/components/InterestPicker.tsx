import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  ChipGroup,
  EmptyState,
  InterestChip,
  SearchField,
  SectionHeading,
  showToast,
  sizes,
  Skeleton,
  spacing,
} from '../design-system';
import { useInterestCatalog } from '../hooks/useInterestCatalog';
import { LIMITS } from '../services/api/limits.generated';
import type { Schemas } from '../services/api/types';
import { groupByCategory, searchInterests } from '../utils/interestSearch';
import { QueryState } from './QueryState';

type CatalogInterest = Schemas['CatalogInterest'];

const COLLAPSED_INTEREST_COUNT = 7;
const SKELETON_CHIP_WIDTHS = [72, 104, 80, 64, 96, 120, 76];
const SKELETON_SECTION_COUNT = 3;

interface InterestPickerProps {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  maxCount: number;
  /** A group above the categories, such as the user's own interests. */
  featured?: { title: string; ids: readonly string[] };
}

/** A search field over the catalog's chips. It does not scroll: put it in a `FormScrollView`. */
export function InterestPicker({ selectedIds, onChange, maxCount, featured }: InterestPickerProps) {
  const catalogQuery = useInterestCatalog();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  function toggleInterest(id: string): void {
    if (selectedIds.includes(id)) onChange(selectedIds.filter((selectedId) => selectedId !== id));
    else if (selectedIds.length < maxCount) onChange([...selectedIds, id]);
    else showToast({ message: `You can pick up to ${maxCount}. Remove one to add another.` });
  }

  function renderCatalog(catalog: CatalogInterest[]) {
    const selection = { selectedIds, onToggle: toggleInterest };
    if (deferredSearchText.trim() !== '') {
      const results = searchInterests(catalog, deferredSearchText);
      if (results.length > 0) return <Section title="Results" interests={results} {...selection} />;
      return (
        <EmptyState
          icon="search"
          title="Nothing by that name"
          message="Try a broader word, like music or food."
          action={{ label: 'Browse all interests', onPress: () => setSearchText('') }}
        />
      );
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

interface SectionProps {
  title: string;
  interests: CatalogInterest[];
  selectedIds: readonly string[];
  onToggle: (id: string) => void;
  isCollapsible?: boolean;
}

function Section({ title, interests, selectedIds, onToggle, isCollapsible }: SectionProps) {
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  // An interest that was picked from search results stays visible, also once it is removed.
  const [initiallySelectedIds] = useState(selectedIds);
  const visibleInterests = interests.filter(
    ({ id }, index) =>
      isExpanded || index < COLLAPSED_INTEREST_COUNT || initiallySelectedIds.includes(id),
  );
  const hiddenCount = interests.length - visibleInterests.length;

  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <ChipGroup>
        {visibleInterests.map(({ id, name, category }) => (
          <InterestChip
            key={id}
            role="checkbox"
            label={name}
            category={category}
            isSelected={selectedIds.includes(id)}
            onPress={() => onToggle(id)}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            label={`+${hiddenCount} more`}
            accessibilityLabel={`Show ${hiddenCount} more in ${title}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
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
