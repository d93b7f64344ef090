import { showSuccess, useFormat, useMemberServices } from '@/components/common';
import { useQueuePhotos, type SelectedPhoto } from '@/components/media';
import type { Batch, BatchEventInput } from '@/services/api';
import { useProfile } from '@/store';
import { joinParts } from '@/utils/text';

import { useProducts } from '../directory';
import { batchEventKind, getOutboxKeys } from './outboxKinds';
import { previewEvent } from './pendingEvents';
import { useDescribeEvent } from './useDescribeEvent';

export interface EventSheetProps {
  batch: Batch;
  /** A refused event to edit and resend. */
  draft?: BatchEventInput;
  /** Called once the event is stored on the phone, before the sheet closes. */
  onRecorded?: () => unknown;
  onClose: () => void;
}

/** Returns a function that queues an event on the batch and confirms it, with the subtitle that names the batch. */
export function useRecordEvent({ batch, draft, onRecorded, onClose }: EventSheetProps) {
  const { outbox } = useMemberServices();
  const { member } = useProfile();
  const { formatSignedNumber } = useFormat();
  const queuePhotos = useQueuePhotos('crop');
  const describeEvent = useDescribeEvent();
  const subtitle = joinParts(useProducts().getProductName(batch.productId), batch.code);

  async function recordEvent(fields: BatchEventInput, confirmation: string, photos: SelectedPhoto[] = []) {
    const { photoKeys, requires: photoRequirements } = await queuePhotos(photos, subtitle);
    const batchEventInput: BatchEventInput = {
      ...fields,
      clientId: draft?.clientId ?? fields.clientId,
      at: draft?.at ?? new Date().toISOString(),
      baseUpdatedAt: fields.kind === 'note' ? undefined : batch.updatedAt,
      photoKeys,
    };
    const payload = { batchId: batch.id, batchEventInput };
    const { provides, requires } = getOutboxKeys(payload);
    const preview = previewEvent(batch, batchEventInput, member);
    await outbox.enqueue(batchEventKind, {
      clientId: batchEventInput.clientId,
      payload,
      summary: {
        title: joinParts(describeEvent(preview), preview.delta !== undefined && formatSignedNumber(preview.delta)),
        detail: subtitle,
      },
      provides,
      requires: [...requires, ...photoRequirements],
    });
    await onRecorded?.();
    onClose();
    showSuccess(confirmation);
  }

  return { recordEvent, subtitle };
}
