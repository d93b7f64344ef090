import { randomUUID } from 'expo-crypto';
import { mixed, number, object, string } from 'yup';

import { api } from '@/services/api';
import type { Files } from '@/services/device/adapters';
import { parseStoredJson } from '@/utils/json';

import type { AppStore } from './store';

/** Raise it when a stored response changes shape; older files are then fetched again. */
const FORMAT_VERSION = 1;
const MAX_QUERIES_PER_ENDPOINT = 100;

interface StoredQuery {
  formatVersion: number;
  cacheKey: string;
  endpointName: string;
  arg: unknown;
  value: unknown;
  storedAt: number;
}

type StoredFile = StoredQuery & { path: string };

const storedQuerySchema = object({
  formatVersion: number().oneOf([FORMAT_VERSION]).required(),
  cacheKey: string().required(),
  endpointName: string().required(),
  value: mixed().required(),
  storedAt: number().required(),
});

interface OfflineCacheOptions {
  store: AppStore;
  files: Files;
  directory: string;
  endpointNames: string[];
}

/** Reads the usable files, newest first, and removes the others. */
async function readStoredFiles({ files, directory, endpointNames }: OfflineCacheOptions): Promise<StoredFile[]> {
  const paths = await files.list(directory);
  const parsed = await Promise.all(
    paths.map(async (path) => {
      const query = parseStoredJson<StoredQuery>(await files.read(path), storedQuerySchema);
      return query ? [{ ...query, path }] : [];
    }),
  );
  const newestFirst = parsed.flat().sort((left, right) => right.storedAt - left.storedAt);
  const usable = endpointNames.flatMap((name) =>
    newestFirst.filter((file) => file.endpointName === name).slice(0, MAX_QUERIES_PER_ENDPOINT),
  );
  await Promise.all(
    paths.filter((path) => !usable.some((file) => file.path === path)).map((path) => files.remove(path)),
  );
  return usable;
}

/** Loads the stored results of these endpoints into the store, and keeps storing them until the returned function is called. */
export async function startOfflineCache(options: OfflineCacheOptions): Promise<() => void> {
  const { store, files, directory, endpointNames } = options;
  // The cache is a copy of server data: when storage is damaged or full, the app works without it.
  const storedFiles = await readStoredFiles(options).catch(() => []);
  const filesByKey = new Map(storedFiles.map((file) => [file.cacheKey, file]));
  let previousQueries: unknown;

  function synchronize() {
    const { queries } = store.getState().api;
    if (queries === previousQueries) return;
    previousQueries = queries;

    for (const [cacheKey, query] of Object.entries(queries)) {
      const stored = filesByKey.get(cacheKey);
      if (query?.data === undefined || query.data === stored?.value || !endpointNames.includes(query.endpointName))
        continue;
      const { endpointName, originalArgs: arg, data: value } = query;
      const content: StoredQuery = {
        formatVersion: FORMAT_VERSION,
        cacheKey,
        endpointName,
        arg,
        value,
        storedAt: Date.now(),
      };
      const path = stored?.path ?? `${directory}/${randomUUID()}.json`;
      filesByKey.set(cacheKey, { ...content, path });
      files.write(path, JSON.stringify(content)).catch(() => undefined);
    }

    // RTK Query drops a result that no screen shows. Putting it back keeps it readable offline.
    const missing = [...filesByKey.values()].filter((file) => !(file.cacheKey in queries));
    if (missing.length > 0)
      store.dispatch(api.util.upsertQueryEntries(missing as Parameters<typeof api.util.upsertQueryEntries>[0]));
  }

  synchronize();
  return store.subscribe(synchronize);
}
