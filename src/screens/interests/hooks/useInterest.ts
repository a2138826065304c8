import { useQuery } from '@tanstack/react-query';
import { useInterestCatalog } from '../../../hooks/useInterestCatalog';
import { getInterestOptions } from '../../../services/api/interests';

/** The interest with its current member count. The catalog's entry shows while it loads, and offline. */
export function useInterest(interestId: string) {
  const { data, error, refetch } = useQuery(getInterestOptions(interestId));
  const catalogEntry = useInterestCatalog().data?.find(({ id }) => id === interestId);
  return { data: data ?? catalogEntry, error, refetch };
}
