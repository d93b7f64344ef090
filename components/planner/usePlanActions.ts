import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '@/components/common';
import {
  useCopyPlanMutation,
  useDiscardDraftPlanMutation,
  usePublishPlanMutation,
  type GetDayPlanApiArg,
} from '@/services/api';

export type PlanKey = GetDayPlanApiArg;

/** Returns the writes on a whole plan. The server refuses each when the plan has changed since `baseRevision`. */
export function usePlanActions(planKey: PlanKey, baseRevision: number) {
  const { t } = useTranslation();
  const [copyPlan] = useCopyPlanMutation();
  const [publishPlan] = usePublishPlanMutation();
  const [discardDraftPlan] = useDiscardDraftPlanMutation();
  const request = { ...planKey, planRevisionInput: { baseRevision } };
  return {
    copyPlan: async (fromDate: string, clientId = randomUUID()) => {
      await copyPlan({ ...planKey, copyPlanInput: { clientId, fromDate, baseRevision } }).unwrap();
      showSuccess(t('planner.copy.done'));
    },
    publishPlan: async () => {
      await publishPlan(request).unwrap();
      showSuccess(t('planner.publishDone'));
    },
    discardDraft: async () => {
      await discardDraftPlan(request).unwrap();
      showSuccess(t('planner.discard.done'));
    },
  };
}
