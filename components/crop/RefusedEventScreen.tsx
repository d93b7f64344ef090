import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Columns,
  ConfirmSheet,
  Notice,
  Screen,
  SectionHeader,
  showSuccess,
  StatTile,
  useAction,
  useFormat,
  useMemberServices,
  useQueryFallback,
  type RouteProps,
} from '@/components/common';
import { translateProblem } from '@/i18n';
import { useGetBatchChangesQuery, type BatchChanges, type RecordBatchEventApiArg } from '@/services/api';
import type { OutboxEntry } from '@/services/outbox';
import { useFailedEntry, useProfile } from '@/store';

import { BatchHeading } from './detail/BatchSummary';
import { HistoryRow } from './detail/HistoryRow';
import { eventSheets, getEventSheetName } from './events/eventSheets';
import { batchEventKind } from './events/outboxKinds';
import { previewEvent } from './events/pendingEvents';
import { planReapplication } from './events/reapply';

type Entry = OutboxEntry<RecordBatchEventApiArg>;

interface ResolutionProps {
  entry: Entry;
  changes: BatchChanges;
  receivedAtMs: number;
}

function Resolution({ entry, changes, receivedAtMs }: ResolutionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useProfile();
  const { outbox } = useMemberServices();
  const { formatNumber } = useFormat();
  const [sheetName, setSheetName] = useState<'editor' | 'discard'>();
  const closeSheet = () => setSheetName(undefined);
  const { batch, events } = changes;
  const original = entry.payload.batchEventInput;
  const { input, quantityAfter, isOlderThanCount, obstacle } = planReapplication(original, changes, receivedAtMs);
  const isConflict = entry.failure?.code === 'crop.stale_batch';
  const canReapply = isConflict && !obstacle;
  const Editor = eventSheets[getEventSheetName(original)];
  const shownEvent = previewEvent(batch, original, member);

  const reapplying = useAction(async () => {
    const { clientId, summary, provides, requires } = entry;
    const payload = { ...entry.payload, batchEventInput: input };
    await outbox.enqueue(batchEventKind, { clientId, summary, provides, requires, payload });
    navigation.goBack();
    showSuccess(t('crop.conflict.reapplied'));
  });
  async function discardEntry() {
    await outbox.discard(entry);
    navigation.goBack();
  }

  const resendAction = canReapply
    ? { label: t('crop.conflict.reapply'), isLoading: reapplying.isRunning, onPress: reapplying.run }
    : { label: t('outbox.edit'), onPress: () => setSheetName('editor') };
  const discardAction = { label: t('crop.conflict.discard'), onPress: () => setSheetName('discard') };
  const defaultsToDiscard = isOlderThanCount || obstacle === 'alreadyThere';
  return (
    <Screen
      title={isConflict ? t('crop.conflict.title') : t('outbox.failed')}
      footer={
        <>
          <Button {...(defaultsToDiscard ? discardAction : resendAction)} />
          <Button {...(defaultsToDiscard ? resendAction : discardAction)} variant="outline" />
        </>
      }
    >
      <BatchHeading batch={batch} />
      {isConflict ? (
        <Notice message={t(`crop.conflict.${obstacle ?? (isOlderThanCount ? 'olderThanCount' : 'explanation')}`)} />
      ) : (
        <Notice tone="danger" message={translateProblem(entry.failure!)} />
      )}
      <Columns>
        <StatTile value={formatNumber(batch.quantity)} label={t('crop.conflict.current')} tone="neutral" />
        {canReapply && input.qty !== undefined && (
          <StatTile value={formatNumber(quantityAfter)} label={t('crop.conflict.after')} tone="success" />
        )}
      </Columns>
      <SectionHeader title={t('crop.conflict.yourEntry')} />
      {/* A count's difference from today's quantity is not what the member entered. */}
      <HistoryRow event={original.kind === 'adjust' ? { ...shownEvent, delta: undefined } : shownEvent} />
      {isConflict && events.length > 0 && (
        <>
          <SectionHeader title={t('crop.conflict.meanwhile')} />
          {events.map((event) => (
            <HistoryRow key={event.id} event={event} hasConnector={event !== events.at(-1)} />
          ))}
        </>
      )}
      {sheetName === 'editor' && (
        <Editor batch={batch} draft={input} onRecorded={() => navigation.goBack()} onClose={closeSheet} />
      )}
      {sheetName === 'discard' && (
        <ConfirmSheet
          isDestructive
          title={t('outbox.discardTitle')}
          message={t('outbox.discardMessage', { title: entry.summary.title })}
          confirmLabel={t('common.discard')}
          onConfirm={discardEntry}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

/** Shows a refused batch event beside the batch as it is now, to re-apply, edit or discard. */
export function RefusedEventScreen({ route }: RouteProps<{ clientId: string }>) {
  const { t } = useTranslation();
  // The entry stays on screen while the screen closes.
  const [entry] = useState(useFailedEntry(batchEventKind, route.params.clientId));
  const query = useGetBatchChangesQuery(
    { batchId: entry?.payload.batchId ?? '', baseUpdatedAt: entry?.payload.batchEventInput.baseUpdatedAt },
    { skip: !entry },
  );
  const fallback = useQueryFallback(query, { skeleton: 'detail', requiresConnection: true });
  if (fallback || !entry || !query.currentData) return <Screen title={t('outbox.failed')}>{fallback}</Screen>;
  return <Resolution entry={entry} changes={query.currentData} receivedAtMs={query.fulfilledTimeStamp!} />;
}
