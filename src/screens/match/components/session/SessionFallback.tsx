import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { CommonCardSkeleton } from '../../../../components/commonCard/CommonCardSkeleton';
import { QueryState } from '../../../../components/QueryState';
import { Card, EmptyState, Screen, ScreenHeader, spacing } from '../../../../design-system';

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
          <EmptyState
            title="Session ended"
            message="This chat is no longer available."
            icon="clock"
            palette="muted"
            action={{ label: 'Go back', onPress: goBack }}
          />
        }
      >
        {null}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { margin: spacing.gutter } });
