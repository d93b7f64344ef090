import type { ApiClient } from '@/dev/apiClient';
import type { Batch, BatchEventInput } from '@/services/api';

export function createLocation(client: ApiClient, areaId: string, name: string) {
  return client.call('createLocation', {
    createLocationInput: { clientId: crypto.randomUUID(), areaId, name, code: name },
  });
}

export function createProduct(client: ApiClient, name: string, size: string) {
  return client.call('createProduct', {
    createProductInput: { clientId: crypto.randomUUID(), name, size, unitsPerTray: 24 },
  });
}

/** Creates batch B-1001 of Lavender 2 L in Tunnel 4. */
export async function createBatch(client: ApiClient, areaId: string, quantity = 500): Promise<Batch> {
  const [product, location, { stages }] = await Promise.all([
    createProduct(client, 'Lavender', '2 L'),
    createLocation(client, areaId, 'Tunnel 4'),
    client.call('listCropTerms', undefined),
  ]);
  return client.call('createBatch', {
    createBatchInput: {
      clientId: crypto.randomUUID(),
      productId: product.id,
      locationId: location.id,
      stage: stages[0]!.id,
      quantity,
      isInForecast: false,
    },
  });
}

/** Records an event that is based on `batch`. */
export function recordEvent(
  client: ApiClient,
  batch: Batch,
  event: Partial<BatchEventInput> & Pick<BatchEventInput, 'kind'>,
) {
  const batchEventInput = { clientId: crypto.randomUUID(), baseUpdatedAt: batch.updatedAt, reason: 'Frost', ...event };
  return client.call('recordBatchEvent', { batchId: batch.id, batchEventInput });
}

export async function getQuantity(client: ApiClient, batchId: string): Promise<number> {
  return (await client.call('getBatch', { batchId })).batch.quantity;
}
