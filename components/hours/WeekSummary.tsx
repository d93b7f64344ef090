import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarChart, Card, Divider, Notice, Text, useColleagues, useFormat } from '@/components/common';
import type { TimesheetDetail } from '@/services/api';

import { IssueTags, StatusTag } from './TimesheetTags';
import { WeekFigures } from './WeekFigures';

/** "8:05", which fits above a bar. */
function formatClockDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

function DecisionNotices({ detail }: { detail: TimesheetDetail }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { getName } = useColleagues();
  const { status, reason, approverId, approvedMin, issues } = detail.timesheet;
  const name = getName(approverId);
  return (
    <>
      {status === 'rejected' && <Notice tone="danger" title={t('hours.rejectedBy', { name })} message={reason ?? ''} />}
      {status === 'approved' && reason ? (
        <Notice tone="info" title={t('hours.noteFrom', { name })} message={reason} />
      ) : null}
      {issues.includes('changed') && (
        <Notice message={t('hours.changedNote', { duration: formatDuration(approvedMin ?? 0) })} />
      )}
    </>
  );
}

export function WeekSummary({ detail }: { detail: TimesheetDetail }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormat();
  const { timesheet: sheet, contractMin, days } = detail;
  const headlineMin = sheet.status === 'approved' ? sheet.approvedMin : sheet.recordedMin;
  const bars = days.map(({ date, recordedMin }) => ({
    label: formatDate(date, 'weekday'),
    value: recordedMin,
    valueLabel: recordedMin > 0 ? formatClockDuration(recordedMin) : '–',
  }));
  return (
    <>
      <DecisionNotices detail={detail} />
      <Card className="gap-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="display">{formatDuration(headlineMin ?? 0)}</Text>
          <StatusTag status={sheet.status} />
        </View>
        <IssueTags sheet={sheet} />
        {sheet.recordedMin > 0 && <BarChart bars={bars} />}
        <Divider />
        <WeekFigures sheet={sheet} />
        {sheet.bankedMin > 0 && (
          <Text variant="captionStrong" color="success">
            {t('hours.bankedExplanation', {
              duration: formatDuration(sheet.bankedMin),
              contract: formatDuration(contractMin ?? 0),
            })}
          </Text>
        )}
      </Card>
    </>
  );
}
