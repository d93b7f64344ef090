import { t } from '@/i18n';
import type { BoardMember, OnSiteBoard } from '@/services/api';

export interface MemberGroup {
  key: string;
  title: string;
  members: BoardMember[];
}

/** Returns the members on site by area, the fullest area first. */
export function groupByArea({ onSite }: OnSiteBoard, getAreaName: (areaId?: string) => string): MemberGroup[] {
  return [...new Set(onSite.map((member) => member.areaId))]
    .map((areaId) => ({
      key: areaId ?? 'noArea',
      title: getAreaName(areaId) || t('attendance.noArea'),
      members: onSite.filter((member) => member.areaId === areaId),
    }))
    .sort((left, right) => right.members.length - left.members.length);
}

export function groupAbsentMembers({ notIn, onLeave }: OnSiteBoard): MemberGroup[] {
  return [
    { key: 'notIn', title: t('attendance.notIn'), members: notIn },
    { key: 'onLeave', title: t('attendance.onLeave'), members: onLeave },
  ].filter((group) => group.members.length > 0);
}
