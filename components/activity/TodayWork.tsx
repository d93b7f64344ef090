import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconDisc,
  ListRow,
  QueryView,
  RowCard,
  SectionHeader,
  useFormat,
  useNow,
  useToday,
} from '@/components/common';
import { useActivityTypes } from '@/components/planner';
import { useGetScheduleQuery, type AssignmentDetail } from '@/services/api';
import { joinParts } from '@/utils/text';

import { AssignmentCard } from './AssignmentCard';
import { getPlannedPeriod } from './periods';
import { PlanChangedBanner } from './PlanChangedBanner';
import { RunningCard } from './RunningCard';
import { useRunningActivity } from './runningActivity';
import { CACHED } from './useLoggedWork';
import { useOpenAssignment } from './useOpenAssignment';

const COMING_DAY_COUNT = 2;

function ComingDays({ assignments }: { assignments: AssignmentDetail[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { getTypeName } = useActivityTypes();
  const dates = [...new Set(assignments.map(({ date }) => date))].slice(0, COMING_DAY_COUNT);
  if (dates.length === 0) return null;
  const describeDay = (date: string) =>
    assignments.filter((work) => work.date === date).map((work) => `${work.start} ${getTypeName(work.activityTypeId)}`);
  return (
    <>
      <SectionHeader title={t('activity.comingDays')} />
      <RowCard>
        {dates.map((date) => (
          <ListRow
            key={date}
            title={formatDate(date, 'weekdayLong')}
            subtitle={joinParts(...describeDay(date))}
            leading={<IconDisc name="calendar-blank-outline" />}
            onPress={() => navigation.navigate('Schedule')}
          />
        ))}
      </RowCard>
    </>
  );
}

/** Today's section: what has changed, what is running, and what is planned. */
export function TodayWork() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useFormat();
  const today = useToday();
  const now = useNow();
  const query = useGetScheduleQuery(undefined, CACHED);
  const { running } = useRunningActivity();
  const openAssignment = useOpenAssignment();
  const { assignments = [], changes = [] } = query.currentData ?? {};
  // Yesterday's night shift stays until it ends.
  const currentAssignments = assignments.filter(
    (work) => work.date === today || (work.date < today && getPlannedPeriod(work, timeZone).end > now),
  );
  const count = currentAssignments.length;
  return (
    <>
      <PlanChangedBanner changes={changes} />
      {running && <RunningCard running={running} onFinish={() => navigation.navigate('FinishActivity', { running })} />}
      <SectionHeader title={t('activity.todaysWork')} detail={count > 0 ? t('activity.jobCount', { count }) : ''} />
      <QueryView query={query} skeleton="card">
        {() =>
          count === 0 ? (
            <EmptyState isCompact picture={seedling} title={t('activity.noAssignments')} />
          ) : (
            currentAssignments.map((assignment) => (
              <AssignmentCard key={assignment.id} assignment={assignment} onPress={() => openAssignment(assignment)} />
            ))
          )
        }
      </QueryView>
      <Button
        label={count === 0 ? t('activity.logWork') : t('activity.logOtherWork')}
        icon="plus"
        variant="dashed"
        onPress={() => navigation.navigate('ActivityLog', {})}
      />
      <ComingDays assignments={assignments.filter(({ date }) => date > today)} />
    </>
  );
}
