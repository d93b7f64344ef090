import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AvatarStack,
  Card,
  ProgressBar,
  Tag,
  Text,
  useColleagues,
  useFormat,
  useIsNarrow,
  useNow,
} from '@/components/common';
import { useLocations } from '@/components/crop';
import { useSafetyStatus } from '@/components/knowledge';
import { describeCrop, useActivityTypes, WorkHeading } from '@/components/planner';
import type { AssignmentDetail } from '@/services/api';
import { getFirstName, joinParts } from '@/utils/text';

import { getPlannedPeriod } from './periods';
import { useLoggedWork } from './useLoggedWork';

interface AssignmentCardProps {
  assignment: AssignmentDetail;
  /** For the top of the log form: it adds the duration and everyone's name, and leaves the warnings to the form. */
  isExpanded?: boolean;
  onPress?: () => void;
}

/** An assignment as its members see it. */
export function AssignmentCard({ assignment, isExpanded, onPress }: AssignmentCardProps) {
  const { t } = useTranslation();
  const { formatNumber, formatDuration, formatDateTime, timeZone } = useFormat();
  const { getName } = useColleagues();
  const { formatQty, getSafetyItemIds } = useActivityTypes();
  const { activityTypeId, targetQty, note } = assignment;
  const { doneQty, isPending, isLogged } = useLoggedWork().getProgress(assignment);
  const needsSafety = useSafetyStatus().listUnacknowledged(getSafetyItemIds(activityTypeId)).length > 0 && !isExpanded;
  const restrictionEnd = useLocations().getLocation(assignment.workLocationId)?.restrictedEntryUntil ?? '';
  const earliestStart = Math.max(useNow(), getPlannedPeriod(assignment, timeZone).start);
  const isRestricted = !isExpanded && Date.parse(restrictionEnd) > earliestStart;
  const names = assignment.memberIds.map(getName).sort();
  const showsAvatars = !useIsNarrow() && names.length > 1 && !isExpanded && !isRestricted;
  const hasProgress = targetQty !== undefined && (doneQty > 0 || !needsSafety);
  const showsLogged = isLogged && !hasProgress;
  const duration = t('planner.aboutDuration', { duration: formatDuration(assignment.durationMin) });
  return (
    <Card className="gap-2.5" onPress={onPress}>
      <WorkHeading
        activityTypeId={activityTypeId}
        subtitle={describeCrop(assignment) || duration}
        start={assignment.start}
      />
      {note !== '' && <Text numberOfLines={isExpanded ? undefined : 2}>{note}</Text>}
      {hasProgress && (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <ProgressBar value={doneQty} total={targetQty} className="min-w-24 flex-1" />
          <Text variant="caption" className="shrink">
            <Text variant="captionStrong">{formatNumber(doneQty)}</Text>
            {` ${t('activity.ofTarget', { target: formatQty(activityTypeId, targetQty) })}`}
          </Text>
        </View>
      )}
      {(needsSafety || isRestricted || isPending || showsLogged) && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap gap-1.5">
            {isRestricted && (
              <Tag
                label={t('planner.restrictedEntry', { time: formatDateTime(restrictionEnd) })}
                tone="danger"
                icon="hand-back-left"
              />
            )}
            {needsSafety && <Tag label={t('activity.safetyFirst')} tone="warning" icon="shield-alert" />}
            {isPending && <Tag label={t('common.waitingToSend')} tone="info" icon="cloud-upload-outline" />}
            {showsLogged && !isPending && <Tag label={t('activity.logged')} tone="success" icon="check" />}
          </View>
          {showsAvatars && <AvatarStack names={names} />}
        </View>
      )}
      {isExpanded && (
        <Text variant="detail">
          {joinParts(
            assignment.crewName,
            names.length > 1 && names.map(getFirstName).join(', '),
            describeCrop(assignment) && duration,
          )}
        </Text>
      )}
    </Card>
  );
}
