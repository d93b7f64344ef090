import { useMemo } from 'react';

import { useListCrewsQuery } from '@/services/api';
import { usePermission } from '@/store';

/** Returns the supervisor's crews, offline too. The list is empty for others, and while the planning module is off. */
export function useCrews() {
  const { data } = useListCrewsQuery(undefined, {
    skip: !usePermission('planning.manage'),
    refetchOnMountOrArgChange: false,
  });
  return useMemo(() => ({ crews: (data ?? []).filter((crew) => !crew.archivedAt) }), [data]);
}
