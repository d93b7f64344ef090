import { useMemo } from 'react';

import { useListAreasQuery, useListColleaguesQuery, type Area, type Colleague } from '@/services/api';
import { useProfile } from '@/store';

import { Avatar } from './Avatar';
import type { Option } from './fields/SelectField';

// The admin feature's background keeps both lists fresh and stored for offline use.
const CACHED = { refetchOnMountOrArgChange: false };

/** Returns every member, deactivated ones included, with look-ups by id. */
export function useColleagues() {
  const { data } = useListColleaguesQuery(undefined, CACHED);
  const { member } = useProfile();
  return useMemo(() => {
    const colleagues = data ?? [];
    const colleaguesById = new Map(colleagues.map((colleague) => [colleague.id, colleague]));
    const activeColleagues = colleagues.filter((colleague) => colleague.active);
    return {
      colleagues,
      activeColleagues,
      /** The active members who share an area with the signed-in supervisor; all of them for an admin. */
      supervisedColleagues: activeColleagues.filter(
        ({ areaIds }) => member.roles.includes('admin') || areaIds.some((id) => member.areaIds.includes(id)),
      ),
      getName: (memberId: string | undefined) => colleaguesById.get(memberId ?? '')?.displayName ?? '',
    };
  }, [data, member]);
}

export function useAreas() {
  const { data } = useListAreasQuery(undefined, CACHED);
  const { member } = useProfile();
  return useMemo(() => {
    const activeAreas = (data ?? []).filter((area) => !area.archivedAt);
    return {
      activeAreas,
      /** The signed-in supervisor's own areas; all of them for an admin. */
      supervisedAreas: activeAreas.filter(({ id }) => member.roles.includes('admin') || member.areaIds.includes(id)),
      getAreaName: (areaId: string | undefined) => data?.find((area) => area.id === areaId)?.name ?? '',
    };
  }, [data, member]);
}

export function toMemberOption({ id, displayName }: Pick<Colleague, 'id' | 'displayName'>): Option {
  return { value: id, label: displayName, leading: <Avatar name={displayName} /> };
}

export function toAreaOption({ id, name }: Area): Option {
  return { value: id, label: name };
}
