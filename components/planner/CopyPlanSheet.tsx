import { useTranslation } from 'react-i18next';

import { DateField, FormSheet, Notice, QueryView, Text, useForm, useFormat } from '@/components/common';
import { useGetDayPlanQuery, type DayPlan } from '@/services/api';
import { addDays } from '@/utils/dates';

import { usePlanActions, type PlanKey } from './usePlanActions';
import { describeCrop, WorkHeading } from './WorkHeading';

export function CopyPlanSheet({ planKey, plan, onClose }: { planKey: PlanKey; plan: DayPlan; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { copyPlan } = usePlanActions(planKey, plan.revision);
  const dayBefore = addDays(planKey.date, -1);
  const form = useForm({
    initialValues: { fromDate: plan.previousDate ?? dayBefore },
    onSubmit: async ({ fromDate }, clientId) => {
      await copyPlan(fromDate, clientId);
      onClose();
    },
  });
  const sourceQuery = useGetDayPlanQuery({ areaId: planKey.areaId, date: form.values.fromDate });
  return (
    <FormSheet
      title={t('planner.copy.title')}
      subtitle={t('planner.copy.target', { date: formatDate(planKey.date, 'weekdayLong') })}
      submitLabel={t('planner.copy.submit')}
      form={{ ...form, hasUnsavedInput: () => false }}
      onClose={onClose}
    >
      <DateField label={t('common.from')} maximumDate={dayBefore} {...form.getField('fromDate')} />
      {plan.assignments.length > 0 && <Notice tone="info" message={t('planner.copy.addsToPlan')} />}
      <QueryView query={sourceQuery} skeleton="card">
        {({ assignments }) =>
          assignments.length === 0 ? (
            <Text variant="detail">{t('planner.emptyTitle')}</Text>
          ) : (
            assignments.map((assignment) => (
              <WorkHeading
                key={assignment.id}
                activityTypeId={assignment.activityTypeId}
                titleSuffix={assignment.crewName}
                subtitle={describeCrop(assignment)}
                start={assignment.start}
              />
            ))
          )
        }
      </QueryView>
    </FormSheet>
  );
}
