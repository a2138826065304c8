import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryState } from '../../../components/QueryState';
import { PersonRowSkeleton, spacing } from '../../../design-system';
import { useInterestCatalog } from '../../../hooks/useInterestCatalog';
import type { Schemas } from '../../../services/api/types';

interface CatalogScrollViewProps {
  bottomInset: number;
  children: (catalog: Schemas['CatalogInterest'][]) => ReactNode;
}

/** The scrolling body of a screen that needs the catalog, with its loading and error states. */
export function CatalogScrollView({ bottomInset, children }: CatalogScrollViewProps) {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    >
      <QueryState query={useInterestCatalog()} skeleton={<PersonRowSkeleton />}>
        {children}
      </QueryState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: spacing.gutter } });
