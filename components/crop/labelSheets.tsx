import { useAreas } from '@/components/common';
import { LabelSheet, type Label } from '@/components/labels';
import type { Batch, Location } from '@/services/api';

import { useProducts } from './directory';
import { PENDING_UPDATED_AT } from './events/outboxKinds';

/** Leaves out the children of queued splits, which have no code yet. */
export function listStoredBatches(batches: readonly Batch[] = []): Batch[] {
  return batches.filter(({ updatedAt }) => updatedAt !== PENDING_UPDATED_AT);
}

export function BatchLabelSheet({ batches, onClose }: { batches?: readonly Batch[]; onClose: () => void }) {
  const { getProduct } = useProducts();
  const labels = listStoredBatches(batches).map(({ id, code, productId }): Label => {
    const product = getProduct(productId);
    return { type: 'batch', id, code, title: product?.name ?? '', detail: product?.size };
  });
  return <LabelSheet labels={labels} onClose={onClose} />;
}

export function LocationLabelSheet({ locations, onClose }: { locations: readonly Location[]; onClose: () => void }) {
  const { getAreaName } = useAreas();
  const labels = locations.map(({ id, code, name, areaId }): Label => ({
    type: 'location',
    id,
    code,
    title: name,
    detail: getAreaName(areaId),
  }));
  return <LabelSheet labels={labels} onClose={onClose} />;
}
