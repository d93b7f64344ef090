import { useTranslation } from 'react-i18next';

import { Button, Text, useAction } from '@/components/common';
import type { DayPlan } from '@/services/api';
import { useIsOnline, useProfile } from '@/store';
import { joinParts } from '@/utils/text';

import { listUnassignedIds } from './PlanExtras';
import { usePlanActions, type PlanKey } from './usePlanActions';

export function PublishBar({ planKey, plan, isFetching }: { planKey: PlanKey; plan: DayPlan; isFetching: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const publishing = useAction(usePlanActions(planKey, plan.revision).publishPlan);
  const recipientIds = new Set(plan.assignments.flatMap(({ memberIds }) => memberIds));
  recipientIds.delete(useProfile().member.id);
  const unassignedCount = listUnassignedIds(plan).length;
  const isDraft = plan.status === 'draft';
  const summary = joinParts(
    isDraft ? t('planner.recipientCount', { count: recipientIds.size }) : t('planner.editsAreSent'),
    unassignedCount > 0 && t('planner.unassignedCount', { count: unassignedCount }),
  );
  return (
    <>
      <Text variant="caption" className="text-center">
        {isOnline ? summary : t('planner.needsConnection')}
      </Text>
      {isDraft && (
        <Button
          label={t('planner.publish')}
          isDisabled={!isOnline}
          // Until a refetch ends, the revision on screen may predate the supervisor's own last edit.
          isLoading={publishing.isRunning || isFetching}
          onPress={publishing.run}
        />
      )}
    </>
  );
}
