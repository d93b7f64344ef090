import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { List, Screen, SectionHeader, useFormat, useToday } from '@/components/common';
import { useSafetyGate, useSafetyStatus } from '@/components/knowledge';
import { useActivityTypes } from '@/components/planner';
import { useGetScheduleQuery, type AssignmentDetail } from '@/services/api';
import { addDays } from '@/utils/dates';

import { AssignmentCard } from './AssignmentCard';
import { PlanChangedBanner } from './PlanChangedBanner';
import { useOpenAssignment } from './useOpenAssignment';

/** The member's work for today and the coming days. Later work cannot be logged, but its safety items can be read. */
export function ScheduleScreen() {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormat();
  const today = useToday();
  const query = useGetScheduleQuery();
  const openAssignment = useOpenAssignment();
  const { getSafetyItemIds } = useActivityTypes();
  const { listUnacknowledged } = useSafetyStatus();
  const { openGate, gate } = useSafetyGate();
  const assignments = query.currentData?.assignments.filter(({ date }) => date >= today);

  function renderAssignment(assignment: AssignmentDetail) {
    const { date } = assignment;
    const itemIds = getSafetyItemIds(assignment.activityTypeId);
    const readSafety = listUnacknowledged(itemIds).length > 0 ? () => openGate(itemIds, () => undefined) : undefined;
    return (
      <View className="gap-2.5">
        {assignment === assignments?.find((other) => other.date === date) && (
          <SectionHeader
            title={formatDate(date, 'weekdayLong')}
            detail={date <= addDays(today, 1) ? formatDay(date) : undefined}
          />
        )}
        <AssignmentCard
          assignment={assignment}
          onPress={date === today ? () => openAssignment(assignment) : readSafety}
        />
      </View>
    );
  }

  return (
    <Screen title={t('activity.schedule.title')} isScrollable={false}>
      <PlanChangedBanner changes={query.currentData?.changes ?? []} />
      <List
        query={query}
        items={assignments}
        getKey={({ id }) => id}
        renderItem={renderAssignment}
        empty={{
          picture: spiralCalendar,
          title: t('activity.schedule.emptyTitle'),
          message: t('activity.schedule.emptyMessage'),
        }}
      />
      {gate}
    </Screen>
  );
}
