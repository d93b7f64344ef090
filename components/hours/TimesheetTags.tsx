import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag, type IconName, type Tone } from '@/components/common';
import type { Timesheet } from '@/services/api';

const statusStyles: Record<Timesheet['status'], { tone: Tone; icon: IconName }> = {
  open: { tone: 'neutral', icon: 'progress-clock' },
  submitted: { tone: 'info', icon: 'timer-sand' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'danger', icon: 'undo' },
};

export function hasIncompleteShift({ issues }: Timesheet): boolean {
  return issues.includes('unpaired') || issues.includes('open_shift');
}

/** Being clocked in is no fault while the week is open. */
function listVisibleIssues({ issues, status }: Timesheet): Timesheet['issues'] {
  return issues.filter((issue) => issue !== 'open_shift' || status !== 'open');
}

export function StatusTag({ status }: { status: Timesheet['status'] }) {
  const { t } = useTranslation();
  return <Tag label={t(`hours.statuses.${status}`)} {...statusStyles[status]} />;
}

export function IssueTags({ sheet }: { sheet: Timesheet }) {
  const { t } = useTranslation();
  const issues = listVisibleIssues(sheet);
  if (issues.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {issues.map((issue) => (
        <Tag
          key={issue}
          label={t(`hours.issues.${issue}`)}
          icon="alert-circle-outline"
          tone={issue === 'unpaired' || issue === 'open_shift' ? 'danger' : 'warning'}
        />
      ))}
    </View>
  );
}
