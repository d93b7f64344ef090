import { sendRequest, type ApiContext, type ApiError, type Batch, type BatchSyncPage } from '@/services/api';

import type { CatalogueStorage } from './CatalogueStorage';

export interface CatalogueSnapshot {
  /** In code order. It also holds the batches that reached 0 since the app started. */
  batchesById: ReadonlyMap<string, Batch>;
  /** False until the stored copy has been read or the first sync has ended. */
  isComplete: boolean;
}

/** `searchText` starts with the normalized code, so this is the server's order. */
export function compareByCode(left: Batch, right: Batch): number {
  return left.searchText < right.searchText ? -1 : 1;
}

function indexInOrder(batches: Iterable<Batch>): Map<string, Batch> {
  return new Map([...batches].sort(compareByCode).map((batch) => [batch.id, batch]));
}

/** The phone's copy of every active batch. It is too large for the query cache, which stores a result as one file. */
export class BatchCatalogue {
  private snapshot: CatalogueSnapshot = { batchesById: new Map(), isComplete: false };
  private cursor?: string;
  private storage?: CatalogueStorage;
  private lastTask: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly apiContext: ApiContext) {}

  readonly getSnapshot = () => this.snapshot;

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Reads the stored copy, and keeps it current until the returned function is called. */
  attachStorage(storage: CatalogueStorage): () => void {
    this.storage = storage;
    void this.runInOrder(async () => {
      const stored = await storage.read();
      if (!stored || this.snapshot.isComplete) return;
      const receivedMeanwhile = [...this.snapshot.batchesById.values()];
      this.cursor = stored.cursor;
      this.publish({ batchesById: indexInOrder(stored.batches), isComplete: true });
      this.merge(receivedMeanwhile);
    });
    return () => (this.storage = undefined);
  }

  /** Keeps the batches that are newer than the catalogue's copies. */
  merge(batches: Batch[]): void {
    const current = this.snapshot.batchesById;
    const changed = batches.filter((batch) => {
      const known = current.get(batch.id);
      // A write's response can carry allocations from just before its lock, under the revision that sync also reports.
      if (known?.revision === batch.revision) return known.allocatedQty !== batch.allocatedQty;
      return !known || batch.revision > known.revision;
    });
    if (changed.length === 0) return;
    const merged = new Map(current);
    for (const batch of changed) merged.set(batch.id, batch);
    const keepsOrder = changed.every(({ id, code }) => current.get(id)?.code === code);
    this.publish({ ...this.snapshot, batchesById: keepsOrder ? merged : indexInOrder(merged.values()) });
    this.save(changed);
  }

  /** Fetches what changed since the last sync. Resolves to the error, if there is one. */
  sync(): Promise<ApiError | undefined> {
    return this.runInOrder(async () => {
      let cursor = this.cursor;
      let isReset = false;
      const received: Batch[] = [];
      for (let hasMore = true; hasMore;) {
        const result = await sendRequest(this.apiContext, { url: '/batch-sync', params: { cursor } });
        if ('error' in result) return result.error;
        const page = result.data as BatchSyncPage;
        received.push(...page.items);
        isReset ||= page.isReset;
        ({ cursor, hasMore } = page);
      }
      this.cursor = cursor;
      if (isReset) {
        this.publish({ batchesById: indexInOrder(received), isComplete: true });
        this.save(undefined);
      } else {
        this.merge(received);
      }
      return undefined;
    });
  }

  private save(changed: Batch[] | undefined): void {
    if (this.cursor !== undefined) this.storage?.write(this.snapshot.batchesById, this.cursor, changed);
  }

  private publish(snapshot: CatalogueSnapshot): void {
    this.snapshot = snapshot;
    this.listeners.forEach((listener) => listener());
  }

  private runInOrder<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}

// A session has one ApiContext, so a catalogue never outlives its token or crosses to another organization.
const cataloguesByContext = new WeakMap<ApiContext, BatchCatalogue>();

export function getCatalogue(apiContext: ApiContext): BatchCatalogue {
  const catalogue = cataloguesByContext.get(apiContext) ?? new BatchCatalogue(apiContext);
  cataloguesByContext.set(apiContext, catalogue);
  return catalogue;
}
