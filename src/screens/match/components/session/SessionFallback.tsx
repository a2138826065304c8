import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { CommonCardSkeleton } from '../../../../components/commonCard/CommonCardSkeleton';
import { NotFoundState } from '../../../../components/NotFoundState';
import { QueryState } from '../../../../components/QueryState';
import { Card, Screen, ScreenHeader, spacing } from '../../../../design-system';

/** The loading, error and not-found states of the Session screen. */
export function SessionFallback({ query }: { query: UseQueryResult }) {
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();
  return (
    <Screen background="gradient">
      <ScreenHeader onBack={goBack} />
      <QueryState
        query={query}
        skeleton={
          <Card style={styles.card}>
            <CommonCardSkeleton />
          </Card>
        }
        notFound={
          <NotFoundState
            title="Session ended"
            message="This chat is no longer available."
            icon="clock"
          />
        }
      >
        {null}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginVertical: 'auto' },
});
