import { useQuery } from '@tanstack/react-query';
import { interestCatalogQueryOptions } from '../services/api/interestCatalog';

export function useInterestCatalog() {
  return useQuery(interestCatalogQueryOptions);
}
