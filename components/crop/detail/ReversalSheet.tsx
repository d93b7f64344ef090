import { useTranslation } from 'react-i18next';

import { ReasonSheet, showSuccess, useFormat } from '@/components/common';
import { useReverseBatchEventMutation, type BatchEvent } from '@/services/api';
import { joinParts } from '@/utils/text';

import { useDescribeEvent } from '../events/useDescribeEvent';

export function isReversible({ kind, isReversed }: BatchEvent): boolean {
  return !isReversed && kind !== 'note' && kind !== 'dispatch' && kind !== 'reversal';
}

export function ReversalSheet({ event, onClose }: { event: BatchEvent; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormat();
  const describeEvent = useDescribeEvent();
  const [reverseEvent] = useReverseBatchEventMutation();
  return (
    <ReasonSheet
      title={t('crop.reversal.title')}
      subtitle={joinParts(
        describeEvent(event),
        event.delta !== undefined && formatSignedNumber(event.delta),
        event.memberName,
      )}
      submitLabel={t('crop.reversal.submit')}
      onSubmit={async (reason, clientId) => {
        await reverseEvent({ eventId: event.id, batchReversalInput: { clientId, reason } }).unwrap();
        showSuccess(t('crop.events.reversal'));
      }}
      onClose={onClose}
    />
  );
}
