import { useTranslation } from 'react-i18next';

import { useColleagues, useFormat, useMemberServices } from '@/components/common';
import { getBatchCreationKey } from '@/components/crop';
import { listAcknowledgementKeys, useKnowledgeItems } from '@/components/knowledge';
import { useActivityTypes } from '@/components/planner';
import type { Problem } from '@/services/api';
import { useProfile } from '@/store';
import { joinParts } from '@/utils/text';

import { activityEntryKind, type ActivityPayload } from './outboxKind';
import { findPeriodFault, overlaps, parsePeriod } from './periods';
import { useLoggedWork } from './useLoggedWork';

/** A refusal that the phone predicts, in the server's format, so that a form shows both kinds alike. */
class PredictedRefusal extends Error {
  readonly problem: Problem;

  constructor(code: Problem['code'], field: string, parameters?: Problem['parameters']) {
    super(code);
    this.problem = { status: 422, title: code, code, field, parameters };
  }
}

/** Returns a function that checks an entry against what the phone knows, and queues it. */
export function useSaveEntry() {
  const { t } = useTranslation();
  const { outbox } = useMemberServices();
  const { formatTime } = useFormat();
  const { getName } = useColleagues();
  const { member } = useProfile();
  const { getTypeName, getSafetyItemIds, formatQty } = useActivityTypes();
  const { getItem } = useKnowledgeItems();
  const { entries } = useLoggedWork();

  function validatePeriod(input: ActivityPayload['input']) {
    const period = parsePeriod(input);
    const fault = findPeriodFault(period, Date.now());
    if (fault) throw new PredictedRefusal(fault, 'end');
    for (const other of entries) {
      const sharedId = other.memberIds.find((memberId) => input.memberIds.includes(memberId));
      if (!sharedId || other.clientId === input.clientId || !overlaps(other.period, period)) continue;
      throw new PredictedRefusal('activity.overlap', 'start', {
        name: getName(sharedId),
        activity: getTypeName(other.activityTypeId),
        from: formatTime(other.period.start),
        to: formatTime(other.period.end),
      });
    }
  }

  return async ({ input, cropLabel }: ActivityPayload) => {
    validatePeriod(input);
    const { clientId, activityTypeId, memberIds, batchId } = input;
    const itemIds = getSafetyItemIds(activityTypeId);
    const items = itemIds.flatMap((itemId) => getItem(itemId) ?? []);
    const safetyVersions = Object.fromEntries(items.map(({ id, version }) => [id, version]));
    const isForOthers = memberIds.some((memberId) => memberId !== member.id);
    await outbox.enqueue(activityEntryKind, {
      clientId,
      payload: { input: { ...input, safetyVersions }, cropLabel },
      requires: [...listAcknowledgementKeys(itemIds, memberIds), ...(batchId ? [getBatchCreationKey(batchId)] : [])],
      summary: {
        title: getTypeName(activityTypeId),
        detail: joinParts(
          isForOthers && t('planner.peopleCount', { count: memberIds.length }),
          `${formatTime(input.start)}–${formatTime(input.end)}`,
          formatQty(activityTypeId, input.qty),
          cropLabel,
          input.note,
        ),
      },
    });
  };
}
