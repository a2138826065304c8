import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { QueryState } from '../../../../components/QueryState';
import {
  Card,
  EmptyState,
  radii,
  Screen,
  ScreenHeader,
  Skeleton,
  spacing,
} from '../../../../design-system';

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
            <Skeleton width={220} height={136} radius={radii.round} />
            <Skeleton width="55%" height={36} />
            <Skeleton width="65%" />
            <Skeleton width="85%" height={34} />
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

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xl,
    margin: spacing.gutter,
    paddingVertical: spacing.giant,
  },
});
