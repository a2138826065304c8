import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Returns the function that removes the calling stack screen. Use it after a request: a match may
 * have opened above the screen meanwhile, and `goBack` would close the Common Card instead.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const { key: source } = useRoute();
  return useCallback(
    () => navigation.dispatch((state) => ({ ...StackActions.pop(), source, target: state.key })),
    [navigation, source],
  );
}
