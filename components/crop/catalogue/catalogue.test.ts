import { buildProfile, createMemoryServer } from '@/dev/memoryServer';
import { addBatch } from '@/dev/memoryServer/crop';
import { createHttpClient, type Batch } from '@/services/api';
import type { Files } from '@/services/device/adapters';

import { BatchCatalogue } from './BatchCatalogue';
import { CatalogueStorage } from './CatalogueStorage';
import { filterBatches } from './search';

const waitForWrites = () => new Promise((resolve) => setTimeout(resolve));

function setUpPhone() {
  const server = createMemoryServer(buildProfile());
  const texts = new Map<string, string>();
  const files = {
    read: (path) => Promise.resolve(texts.get(path)),
    write: (path, text) => Promise.resolve(void texts.set(path, text)),
  } as Files;
  async function startCatalogue() {
    const catalogue = new BatchCatalogue({ httpClient: createHttpClient('', 'token', server.adapter) });
    catalogue.attachStorage(new CatalogueStorage(files, 'batches'));
    await catalogue.sync();
    await waitForWrites();
    return catalogue;
  }
  return { server, texts, startCatalogue };
}

const listBatches = (catalogue: BatchCatalogue) => [...catalogue.getSnapshot().batchesById.values()];

test('a restart without a connection finds every active batch, in code order', async () => {
  const { server, startCatalogue } = setUpPhone();
  const [second, first] = [addBatch(server, { code: 'B-2' }), addBatch(server, { code: 'B-1' })];
  addBatch(server, { quantity: 0 });
  await startCatalogue();
  server.isReachable = false;

  expect(listBatches(await startCatalogue())).toEqual([first, second]);
});

test('a restart resumes from the stored cursor', async () => {
  const { server, startCatalogue } = setUpPhone();
  await startCatalogue();

  await startCatalogue();

  expect(server.listCalls('syncBatches').at(-1)).toEqual({ cursor: 'latest' });
});

test('a damaged file leads to a full sync', async () => {
  const { server, texts, startCatalogue } = setUpPhone();
  await startCatalogue();
  texts.set('batches/7.json', '[{"id":');

  await startCatalogue();

  expect(server.listCalls('syncBatches').at(-1)?.cursor).toBeUndefined();
});

test('a slow sync response does not replace a newer copy', async () => {
  const { server, startCatalogue } = setUpPhone();
  const batch = addBatch(server);
  const catalogue = await startCatalogue();
  catalogue.merge([{ ...batch, quantity: 480, revision: 2 }]);

  await catalogue.sync();

  expect(listBatches(catalogue)[0]?.quantity).toBe(480);
});

describe('filtering', () => {
  const batches = [
    { id: 'sage', searchText: "b-1 szalwia miss jessopp's tunnel 4", sownOn: '2027-01-04' },
    { id: 'box', searchText: 'b-2 box hedging tunnel 4' },
  ] as Batch[];

  test.each(['TÚNNEL Szałwia', 'jessopp’s', ' b-1 '])('"%s" matches regardless of case, accents and order', (q) => {
    expect(filterBatches(batches, { q })).toEqual([batches[0]]);
  });

  test('a short word matches only the start of a word', () => {
    expect(filterBatches(batches, { q: '2' })).toEqual([]);
    expect(filterBatches(batches, { q: 'b- he 4' })).toEqual([batches[1]]);
  });

  test('a sow-date range includes its ends and leaves out batches without a date', () => {
    expect(filterBatches(batches, { sownFrom: '2027-01-04', sownTo: '2027-01-04' })).toEqual([batches[0]]);
  });
});
