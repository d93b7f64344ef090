import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { showSuccess, useFormat, useMemberServices } from '@/components/common';
import type { KnowledgeItem } from '@/services/api';
import { useProfile } from '@/store';

import { acknowledgementKind, listAcknowledgementKeys } from './outboxKinds';

/** Returns a function that queues the member's acknowledgement of the version that they were shown. */
export function useAcknowledge() {
  const { t } = useTranslation();
  const { pickText } = useFormat();
  const { outbox } = useMemberServices();
  const { member } = useProfile();
  return async (item: KnowledgeItem) => {
    const clientId = randomUUID();
    await outbox.enqueue(acknowledgementKind, {
      clientId,
      payload: { clientId, itemId: item.id, version: item.version, at: new Date().toISOString() },
      summary: { title: t('knowledge.acknowledgement'), detail: pickText(item.title) },
      provides: listAcknowledgementKeys([item.id], [member.id]),
    });
    showSuccess(t('knowledge.acknowledged'));
  };
}
