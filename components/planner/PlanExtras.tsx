import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, ConfirmSheet, SectionHeader, useColleagues } from '@/components/common';
import type { DayPlan } from '@/services/api';

import { usePlanActions, type PlanKey } from './usePlanActions';
import { usePrintPlan } from './usePrintPlan';

const MAX_CHIP_COUNT = 30;

export function listUnassignedIds({ members }: DayPlan): string[] {
  return members.filter(({ availability }) => availability === 'unassigned').map(({ memberId }) => memberId);
}

function UnassignedPeople({ planKey, memberIds }: { planKey: PlanKey; memberIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName } = useColleagues();
  const [visibleCount, setVisibleCount] = useState(MAX_CHIP_COUNT);
  if (memberIds.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('planner.availability.unassigned')} detail={String(memberIds.length)} />
      <View className="flex-row flex-wrap gap-2">
        {memberIds.slice(0, visibleCount).map((memberId) => (
          <Chip
            key={memberId}
            label={getName(memberId)}
            trailingIcon="plus"
            onPress={() => navigation.navigate('AssignmentForm', { ...planKey, memberId })}
          />
        ))}
        {memberIds.length > visibleCount && (
          <Chip label={t('common.more')} onPress={() => setVisibleCount(visibleCount + MAX_CHIP_COUNT)} />
        )}
      </View>
    </>
  );
}

/** What follows the assignments: adding work, who has none yet, and the actions on the whole plan. */
export function PlanExtras({ planKey, plan }: { planKey: PlanKey; plan: DayPlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { discardDraft } = usePlanActions(planKey, plan.revision);
  const printing = usePrintPlan(planKey, plan);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const hasWork = plan.assignments.length > 0;
  return (
    <>
      <Button
        label={t('planner.addWork')}
        icon="plus"
        variant="dashed"
        onPress={() => navigation.navigate('AssignmentForm', planKey)}
      />
      <UnassignedPeople planKey={planKey} memberIds={listUnassignedIds(plan)} />
      <View className="flex-row flex-wrap justify-center">
        {hasWork && <Button label={t('common.print')} icon="printer-outline" variant="text" onPress={printing.run} />}
        <Button
          label={t('planner.crews.title')}
          icon="account-group-outline"
          variant="text"
          onPress={() => navigation.navigate('Crews')}
        />
        {hasWork && plan.status === 'draft' && (
          <Button
            label={t('planner.discard.action')}
            icon="trash-can-outline"
            variant="text"
            onPress={() => setIsDiscarding(true)}
          />
        )}
      </View>
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          title={t('planner.discard.title')}
          message={t('planner.discard.message')}
          confirmLabel={t('planner.discard.action')}
          onConfirm={discardDraft}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
