// Times the app's offline batch search against one plain scan of the same strings, in Node.
import { filterBatches } from '@/components/crop/catalogue/search';
import type { Batch } from '@/services/api';

import { createRandom } from './demo/random';

const BATCH_COUNT = 20_000;
const SAMPLE_COUNT = 301;
const GENERA = ['lavandula', 'salvia', 'buxus', 'hydrangea', 'rosa', 'acer', 'hosta', 'nepeta', 'taxus', 'viburnum'];

const random = createRandom(Number(process.env.BENCH_SEED ?? 1));
const batches = Array.from({ length: BATCH_COUNT }, (_, index) => {
  const searchText = `b-${index} ${random.drawItem(GENERA)} ${random.drawInteger(1, 1e6).toString(36)} 2 l tunnel ${random.drawInteger(1, 200)}`;
  return JSON.parse(JSON.stringify({ searchText })) as Batch;
});
const queries = Array.from(
  { length: SAMPLE_COUNT },
  () => `${random.drawItem(GENERA)} tunnel ${random.drawInteger(1, 200)}`,
);

function measureMedianMs(search: (query: string) => Batch[]): number {
  const durations = queries.map((query) => {
    const startTime = performance.now();
    search(query);
    return performance.now() - startTime;
  });
  return durations.sort((left, right) => left - right)[Math.floor(SAMPLE_COUNT / 2)] ?? NaN;
}

const searchMs = measureMedianMs((q) => filterBatches(batches, { q }));
const scanMs = measureMedianMs((query) => {
  const [firstWord = ''] = query.split(' ');
  return batches.filter((batch) => batch.searchText.includes(firstWord));
});
console.log(
  `Offline search of ${BATCH_COUNT} batches: ${searchMs.toFixed(2)} ms; plain scan: ${scanMs.toFixed(2)} ms; ratio ${(searchMs / scanMs).toFixed(2)}`,
);
