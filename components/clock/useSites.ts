import { useListSitesQuery } from '@/services/api';

/** Returns the look-up of site names. The clock feature's background keeps them fresh and stored. */
export function useSites() {
  const { data } = useListSitesQuery(undefined, { refetchOnMountOrArgChange: false });
  return { getSiteName: (siteId: string | undefined) => data?.find(({ id }) => id === siteId)?.name ?? '' };
}
