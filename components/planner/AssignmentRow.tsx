import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AvatarStack, Card, ProgressBar, Tag, Text, useColleagues, useFormat, useIsNarrow } from '@/components/common';
import type { PlannedAssignment, PlanWarning } from '@/services/api';
import { joinParts } from '@/utils/text';

import { useActivityTypes } from './useActivityTypes';
import { useWarningText } from './useWarningText';
import { describeCrop, WorkHeading } from './WorkHeading';

const SERIOUS_KINDS: PlanWarning['kind'][] = ['restricted_entry', 'inactive', 'leave', 'double_booking'];

/** One line of the planner: the start time beside the assignment's card, or inside it on a narrow screen. */
export function AssignmentRow({ assignment, onPress }: { assignment: PlannedAssignment; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormat();
  const { getName } = useColleagues();
  const { formatQty } = useActivityTypes();
  const getWarningText = useWarningText();
  const isNarrow = useIsNarrow();
  const { activityTypeId, targetQty, doneQty } = assignment;
  const target = formatQty(activityTypeId, targetQty);
  const hasProgress = targetQty !== undefined && doneQty > 0;
  const duration = t('planner.aboutDuration', { duration: formatDuration(assignment.durationMin) });
  return (
    <View className="flex-row gap-2">
      {!isNarrow && (
        <Text variant="label" isTabular className="min-w-11 pt-6">
          {assignment.start}
        </Text>
      )}
      <Card className="flex-1 gap-2.5" onPress={onPress}>
        <WorkHeading
          activityTypeId={activityTypeId}
          start={isNarrow ? assignment.start : undefined}
          titleSuffix={assignment.crewName}
          subtitle={describeCrop(assignment) || assignment.note}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <AvatarStack names={assignment.memberIds.map(getName).sort()} />
          <Text variant="caption" className="shrink">
            {hasProgress ? t('planner.progress', { done: formatNumber(doneQty), target }) : joinParts(target, duration)}
          </Text>
        </View>
        {hasProgress && <ProgressBar value={doneQty} total={targetQty} />}
        {assignment.warnings.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {assignment.warnings.map((warning) => (
              <Tag
                key={warning.kind}
                label={getWarningText(warning)}
                tone={SERIOUS_KINDS.includes(warning.kind) ? 'danger' : 'warning'}
                icon={warning.kind === 'safety' ? 'shield-alert' : 'alert-circle-outline'}
              />
            ))}
          </View>
        )}
      </Card>
    </View>
  );
}
