import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../design-system';
import { hasErrorCode } from '../services/api/ApiError';
import { getErrorText } from '../services/api/errorMessages';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeleton: ReactNode;
  /** Replaces the error state, and any cached data, when the server answers `not_found`. */
  notFound?: ReactNode;
  /** A list passes its empty state here and renders QueryState as its `ListEmptyComponent`. */
  children: ReactNode | ((data: Data) => ReactNode);
}

/** Shows `skeleton` or the error until `query` has data. Cached data outlasts a failed refetch. */
export function QueryState<Data>({ query, skeleton, notFound, children }: QueryStateProps<Data>) {
  if (notFound && hasErrorCode(query.error, 'not_found')) return notFound;
  if (query.data !== undefined) {
    return typeof children === 'function' ? children(query.data) : children;
  }
  if (query.error) {
    return (
      <ErrorState
        isOffline={hasErrorCode(query.error, 'unreachable')}
        message={getErrorText(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { flexGrow: 1 } });
