import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSites } from '@/components/clock';
import { Avatar, ListRow, Tag, Text, useFormat } from '@/components/common';
import type { BoardMember } from '@/services/api';
import { useProfile } from '@/store';

import { describeActivity, describeLeave, describeTiming } from './descriptions';
import { useTimesheetNavigation } from './useTimesheetNavigation';

export function MemberRow({ member, generatedAt }: { member: BoardMember; generatedAt: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getSiteName } = useSites();
  const hasPlanning = useProfile().organization.modules.includes('planning');
  const { openWeek } = useTimesheetNavigation();
  const { memberId, displayName, clockedInAt, leave, work } = member;

  function describeMember(): string {
    if (leave) return describeLeave(leave, format);
    if (!work) return hasPlanning ? t('attendance.work.none') : getSiteName(member.siteId);
    const activity = describeActivity(work, format);
    return clockedInAt ? `${activity}\n${describeTiming(work, generatedAt, format)}` : activity;
  }

  return (
    <ListRow
      title={displayName}
      subtitle={describeMember()}
      leading={<Avatar name={displayName} size={44} />}
      trailing={
        <View className="items-end gap-1">
          {clockedInAt ? (
            <Text variant="heading" isTabular>
              {format.formatTime(clockedInAt)}
            </Text>
          ) : (
            work && <Tag label={t('attendance.plannedAt', { time: format.formatTime(work.startAt) })} />
          )}
          {member.manual && <Tag tone="warning" label={t('clock.manual')} />}
        </View>
      }
      onPress={() => openWeek(memberId, clockedInAt ?? generatedAt)}
    />
  );
}
