import { createApiClient, type ApiClient } from '@/dev/apiClient';
import { AREA_ID, buildProfile, createMemoryServer } from '@/dev/memoryServer';

import { createBatch, createLocation, getQuantity, recordEvent } from './support/crop';
import { API_URL } from './support/environment';
import { createNursery, expect, test } from './support/fixtures';

const servers: Record<string, () => Promise<{ client: ApiClient; areaId: string }>> = {
  async 'the real server'() {
    const { admin, areaId } = await createNursery();
    return { client: admin, areaId };
  },
  'the in-memory server'() {
    const { adapter } = createMemoryServer(buildProfile('admin'));
    return Promise.resolve({ client: createApiClient(API_URL, 'token', { adapter }), areaId: AREA_ID });
  },
};

for (const [serverName, connect] of Object.entries(servers)) {
  test.describe(serverName, () => {
    async function setUpBatch() {
      const { client, areaId } = await connect();
      return { client, areaId, batch: await createBatch(client, areaId) };
    }

    test('answers a repeated batch event with the original result', async () => {
      const { client, batch } = await setUpBatch();
      const loss = { kind: 'loss', qty: 20, clientId: crypto.randomUUID() } as const;

      const first = await recordEvent(client, batch, loss);
      const repeated = await recordEvent(client, batch, loss);

      expect(repeated).toEqual(first);
      expect(await getQuantity(client, batch.id)).toBe(480);
    });

    test('answers a repeated create with the first record', async () => {
      const { client } = await connect();
      const createProductInput = { clientId: crypto.randomUUID(), name: 'Salvia' };

      await client.call('createProduct', { createProductInput });
      await client.call('createProduct', { createProductInput });

      expect(await client.call('listProducts', undefined)).toHaveLength(1);
    });

    test('answers a repeated clock event with the original result', async () => {
      const { client } = await connect();
      const now = new Date().toISOString();
      const clockEventInput = { clientId: crypto.randomUUID(), kind: 'in', at: now, sentAt: now } as const;

      const first = await client.call('recordClockEvent', { clockEventInput });

      expect(await client.call('recordClockEvent', { clockEventInput })).toEqual(first);
    });

    test('refuses a stale edit with 409 and the current batch', async () => {
      const { client, batch } = await setUpBatch();
      const { batch: current } = await recordEvent(client, batch, { kind: 'loss', qty: 20 });

      await expect(recordEvent(client, batch, { kind: 'loss', qty: 30 })).rejects.toMatchObject({
        problem: { status: 409, code: 'crop.stale_batch', parameters: { batch: current } },
      });
      expect(await getQuantity(client, batch.id)).toBe(480);
    });

    test('checks for a duplicate before it checks for a stale edit', async () => {
      const { client, batch } = await setUpBatch();
      const loss = { kind: 'loss', qty: 20, clientId: crypto.randomUUID() } as const;
      const first = await recordEvent(client, batch, loss);
      await recordEvent(client, first.batch, { kind: 'loss', qty: 30 });

      expect((await recordEvent(client, batch, loss)).event).toEqual(first.event);
    });

    test('lets a note neither conflict nor change updatedAt', async () => {
      const { client, batch } = await setUpBatch();
      const { batch: current } = await recordEvent(client, batch, { kind: 'loss', qty: 20 });

      const noted = await recordEvent(client, batch, { kind: 'note', note: 'Aphids' });

      expect(noted.batch.updatedAt).toBe(current.updatedAt);
    });

    test("accepts an edit of a split's child that is based on the split", async () => {
      const { client, areaId, batch } = await setUpBatch();
      const { id: toLocationId } = await createLocation(client, areaId, 'Bed 7');
      const split = await recordEvent(client, batch, {
        kind: 'split',
        qty: 200,
        toLocationId,
        childBatchId: crypto.randomUUID(),
      });

      const loss = await recordEvent(client, split.relatedBatch!, {
        kind: 'loss',
        qty: 5,
        baseUpdatedAt: split.event.batchUpdatedAt,
      });

      expect(loss.batch.quantity).toBe(195);
    });
  });
}
