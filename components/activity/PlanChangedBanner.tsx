import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Button, Notice, Sheet, useFormat, useToday } from '@/components/common';
import { useActivityTypes, WorkHeading } from '@/components/planner';
import { api, useMarkPlanChangesSeenMutation, type PlanChange } from '@/services/api';
import { useAppDispatch } from '@/store';
import { joinParts } from '@/utils/text';

/** Shows the latest change to the member's work until they have confirmed it. */
export function PlanChangedBanner({ changes }: { changes: PlanChange[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDay } = useFormat();
  const { getTypeName } = useActivityTypes();
  const today = useToday();
  const [markSeen] = useMarkPlanChangesSeenMutation();
  const [isOpen, setIsOpen] = useState(false);
  const currentChanges = changes.filter(({ date }) => date >= today);
  const latest = currentChanges.at(-1);
  if (!latest) return null;

  const describeChange = ({ kind, activityTypeId, start, date }: PlanChange) =>
    joinParts(
      t(`activity.changes.${kind}`, { activity: getTypeName(activityTypeId), start }),
      date !== today && formatDay(date),
    );

  function dismissChanges(lastChangeId: number) {
    setIsOpen(false);
    // Offline the request fails, and the banner returns with the connection.
    dispatch(api.util.updateQueryData('getSchedule', undefined, (schedule) => void (schedule.changes = [])));
    void markSeen({ seenPlanChangesInput: { lastChangeId } });
  }

  const otherCount = currentChanges.length - 1;
  return (
    <>
      <Pressable role="button" className="active:opacity-70" onPress={() => setIsOpen(true)}>
        <Notice
          icon="calendar-alert"
          title={t('activity.planChanged')}
          message={describeChange(latest) + (otherCount > 0 ? ` (+${otherCount})` : '')}
        />
      </Pressable>
      {isOpen && (
        <Sheet
          title={t('activity.planChanged')}
          footer={<Button label={t('activity.gotIt')} onPress={() => dismissChanges(latest.id)} />}
          onClose={() => setIsOpen(false)}
        >
          {currentChanges.map((change) => (
            <WorkHeading key={change.id} activityTypeId={change.activityTypeId} subtitle={describeChange(change)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
