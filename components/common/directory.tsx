import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useListAreasQuery, useListColleaguesQuery, type Area, type Colleague, type Member } from '@/services/api';
import { useProfile } from '@/store';

import { Avatar } from './Avatar';
import type { Option } from './fields/SelectField';

// The admin feature's background keeps both lists fresh and stored for offline use.
const CACHED = { refetchOnMountOrArgChange: false };

function supervisesAnyArea(member: Member, areaIds: string[]): boolean {
  return member.roles.includes('admin') || areaIds.some((id) => member.areaIds.includes(id));
}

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
      supervisedColleagues: activeColleagues.filter(({ areaIds }) => supervisesAnyArea(member, areaIds)),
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
      supervisedAreas: activeAreas.filter(({ id }) => supervisesAnyArea(member, [id])),
      getAreaName: (areaId: string | undefined) => data?.find((area) => area.id === areaId)?.name ?? '',
    };
  }, [data, member]);
}

export function toMemberOption({ id, displayName }: Pick<Colleague, 'id' | 'displayName'>): Option {
  return { value: id, label: displayName, leading: <Avatar name={displayName} /> };
}

/**
 * Returns the options for the members whom the signed-in member supervises, and for those in `selectedIds`.
 * Deactivated members come last: their past records can still be entered and corrected.
 */
export function useSupervisedOptions(selectedIds: string[] = []): Option[] {
  const { t } = useTranslation();
  const { member } = useProfile();
  return useColleagues()
    .colleagues.filter(({ id, areaIds }) => selectedIds.includes(id) || supervisesAnyArea(member, areaIds))
    .sort((left, right) => Number(right.active) - Number(left.active))
    .map((colleague) => ({
      ...toMemberOption(colleague),
      detail: colleague.active ? undefined : t('admin.members.deactivated'),
    }));
}

export function toAreaOption({ id, name }: Area): Option {
  return { value: id, label: name };
}
