import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  IconButton,
  QueryView,
  Screen,
  SectionHeader,
  Text,
  useColleagues,
  useToday,
  type RouteProps,
} from '@/components/common';
import { useGetTimesheetQuery, type ClockShift, type TimesheetDetail } from '@/services/api';
import { useProfile } from '@/store';
import { addDays, getStartOfWeek } from '@/utils/dates';

import { DayList } from './DayList';
import { HistoryList } from './HistoryList';
import { ShiftSheet } from './ShiftSheet';
import { ReportCard, ReportSheet } from './TimeReports';
import { canSubmit, DecisionActions, SubmitAction } from './TimesheetActions';
import { useWeekFormat } from './useWeekFormat';
import { WeekSummary } from './WeekSummary';

function WeekSwitcher({ weekStart, onChange }: { weekStart: string; onChange: (weekStart: string) => void }) {
  const { t } = useTranslation();
  const { formatWeekName, formatWeekDates } = useWeekFormat();
  const nextWeekStart = addDays(weekStart, 7);
  const today = useToday();
  return (
    <View className="flex-row items-center gap-2 rounded-[28px] bg-field p-1">
      <IconButton label={t('hours.previousWeek')} icon="arrow-left" onPress={() => onChange(addDays(weekStart, -7))} />
      <View className="flex-1 items-center">
        <Text variant="heading">{formatWeekName(weekStart)}</Text>
        <Text variant="caption">{formatWeekDates(weekStart)}</Text>
      </View>
      <IconButton
        label={t('hours.nextWeek')}
        icon="arrow-right"
        isDisabled={nextWeekStart > today}
        onPress={() => onChange(nextWeekStart)}
      />
    </View>
  );
}

function WeekContent({ detail, isOwn }: { detail: TimesheetDetail; isOwn: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openShift, setOpenShift] = useState<ClockShift>();
  const [reportDraft, setReportDraft] = useState<{ date?: string }>();
  const { timesheet, days, reports, history } = detail;
  return (
    <>
      <WeekSummary detail={detail} />
      {reports.length > 0 && <SectionHeader title={t('hours.report.section')} />}
      {reports.map((report) => (
        <ReportCard key={report.id} report={report} canResolve={!isOwn} />
      ))}
      <SectionHeader title={t('hours.days')} />
      <DayList days={days} onOpenShift={setOpenShift} />
      {isOwn ? (
        <Button
          label={t('hours.report.title')}
          icon="flag-outline"
          variant="outline"
          onPress={() => setReportDraft({})}
        />
      ) : (
        <Button
          label={t('hours.addShift')}
          icon="plus"
          variant="dashed"
          onPress={() =>
            navigation.navigate('ShiftCorrection', { memberId: timesheet.memberId, weekStart: timesheet.weekStart })
          }
        />
      )}
      {history.length > 0 && (
        <>
          <SectionHeader title={t('hours.history')} />
          <HistoryList events={history} />
        </>
      )}
      {openShift && (
        <ShiftSheet
          shift={openShift}
          isOwn={isOwn}
          onReport={() => {
            setOpenShift(undefined);
            setReportDraft({ date: openShift.workDate });
          }}
          onClose={() => setOpenShift(undefined)}
        />
      )}
      {reportDraft && (
        <ReportSheet days={days} initialDate={reportDraft.date} onClose={() => setReportDraft(undefined)} />
      )}
    </>
  );
}

/** `weekStart` may be any date of the week. Without `memberId` it shows the signed-in member's week. */
export function TimesheetScreen({ route }: RouteProps<{ memberId?: string; weekStart: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, organization } = useProfile();
  const { getName } = useColleagues();
  const memberId = route.params.memberId ?? member.id;
  const weekStart = getStartOfWeek(route.params.weekStart, organization.weekStartsOn);
  const isOwn = memberId === member.id;
  const query = useGetTimesheetQuery({ memberId, weekStart });
  const detail = query.currentData;

  function renderFooter() {
    if (!detail) return null;
    if (isOwn) return canSubmit(detail.timesheet) && <SubmitAction sheet={detail.timesheet} />;
    return <DecisionActions detail={detail} />;
  }

  return (
    <Screen title={isOwn ? t('hours.title') : getName(memberId)} footer={renderFooter()} onRefresh={query.refetch}>
      <WeekSwitcher
        weekStart={weekStart}
        onChange={(changed) => navigation.navigate('TimesheetDetail', { memberId, weekStart: changed })}
      />
      <QueryView query={query} skeleton="detail">
        {(loaded) => <WeekContent detail={loaded} isOwn={isOwn} />}
      </QueryView>
    </Screen>
  );
}
