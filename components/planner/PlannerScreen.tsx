import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import worldMap from '@iconify-icons/fluent-emoji-flat/world-map';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  IconButton,
  List,
  Screen,
  SelectField,
  Tag,
  toAreaOption,
  useAction,
  useAreas,
  useFormat,
  useToday,
} from '@/components/common';
import { useGetDayPlanQuery, type DayPlan } from '@/services/api';

import { AssignmentRow } from './AssignmentRow';
import { CopyPlanSheet } from './CopyPlanSheet';
import { PlanExtras } from './PlanExtras';
import { PublishBar } from './PublishBar';
import { usePlanActions } from './usePlanActions';
import { WeekStrip } from './WeekStrip';

function StatusTag({ plan }: { plan: DayPlan }) {
  const { t } = useTranslation();
  if (plan.status === 'draft') return <Tag label={t('planner.status.draft')} tone="info" icon="pencil-outline" />;
  const label = plan.version > 1 ? t('planner.version', { version: plan.version }) : t('planner.status.published');
  return <Tag label={label} tone="success" icon="check" />;
}

function AreaPlanner({ areaId, onAreaChange }: { areaId: string; onAreaChange: (areaId: string) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormat();
  const { supervisedAreas } = useAreas();
  const [date, setDate] = useState(useToday());
  const [isCopying, setIsCopying] = useState(false);
  const planKey = { areaId, date };
  const query = useGetDayPlanQuery(planKey);
  const plan = query.currentData;
  const copying = useAction(usePlanActions(planKey, plan?.revision ?? 0).copyPlan);
  const previousDate = plan?.previousDate;
  const hasWork = plan !== undefined && plan.assignments.length > 0;
  return (
    <Screen
      title={t('planner.title')}
      isScrollable={false}
      actions={
        <IconButton
          label={t('planner.copy.title')}
          icon="content-copy"
          isDisabled={!plan}
          onPress={() => setIsCopying(true)}
        />
      }
      footer={hasWork && <PublishBar planKey={planKey} plan={plan} isFetching={query.isFetching} />}
    >
      <WeekStrip areaId={areaId} date={date} onChange={setDate} />
      <List
        query={query}
        items={plan?.assignments}
        getKey={({ id }) => id}
        header={
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
            <SelectField
              isLabelHidden
              label={t('common.area')}
              icon="map-marker-outline"
              className="min-w-44 flex-1"
              options={supervisedAreas.map(toAreaOption)}
              value={areaId}
              onChange={onAreaChange}
            />
            {hasWork && <StatusTag plan={plan} />}
          </View>
        }
        empty={{
          isCompact: true,
          picture: spiralCalendar,
          title: t('planner.emptyTitle'),
          message: t('planner.emptyMessage'),
          action: previousDate
            ? {
                label: t('planner.copy.fromDay', { day: formatDay(previousDate) }),
                icon: 'content-copy',
                onPress: () => copying.run(previousDate),
              }
            : undefined,
        }}
        renderItem={(assignment) => (
          <AssignmentRow
            assignment={assignment}
            onPress={() => navigation.navigate('AssignmentForm', { ...planKey, assignment })}
          />
        )}
        footer={plan && <PlanExtras planKey={planKey} plan={plan} />}
      />
      {isCopying && plan && <CopyPlanSheet planKey={planKey} plan={plan} onClose={() => setIsCopying(false)} />}
    </Screen>
  );
}

export function PlannerScreen() {
  const { t } = useTranslation();
  const { supervisedAreas } = useAreas();
  const [selectedAreaId, setSelectedAreaId] = useState<string>();
  const areaId = selectedAreaId ?? supervisedAreas[0]?.id;
  if (areaId) return <AreaPlanner areaId={areaId} onAreaChange={setSelectedAreaId} />;
  return (
    <Screen title={t('planner.title')}>
      <EmptyState picture={worldMap} title={t('planner.noAreaTitle')} message={t('planner.noAreaMessage')} />
    </Screen>
  );
}
