import { useEffect, useEffectEvent } from 'react';

import { useSafetyGate, useSafetyStatus } from '@/components/knowledge';
import { useActivityTypes } from '@/components/planner';

/** Opens the unacknowledged safety items of an activity type as soon as it is chosen. Render `gate`. */
export function useSafetyCheck(activityTypeId: string) {
  const itemIds = useActivityTypes().getSafetyItemIds(activityTypeId);
  const { openGate, gate } = useSafetyGate();
  const isRequired = useSafetyStatus().listUnacknowledged(itemIds).length > 0;
  const openItems = (onContinue: () => unknown = () => undefined) => openGate(itemIds, () => void onContinue());
  const openOnChoice = useEffectEvent(() => openItems());
  useEffect(() => {
    if (isRequired) openOnChoice();
  }, [activityTypeId, isRequired]);
  return { gate, isRequired, openItems };
}
