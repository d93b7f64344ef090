import { array, number, object, string } from 'yup';

import type { Batch } from '@/services/api';
import type { Files } from '@/services/device/adapters';
import { parseStoredJson } from '@/utils/json';

/** Raise it when Batch changes shape; the catalogue is then fetched again. */
const FORMAT_VERSION = 1;
/** A batch is stored in the file named after the first digit of its id, so that a change rewrites a sixteenth. */
const SHARD_NAMES = [...'0123456789abcdef'];

const manifestSchema = object({
  formatVersion: number().oneOf([FORMAT_VERSION]).required(),
  cursor: string().required(),
});

/** Keeps the catalogue in files. They are a copy of server data: when storage is damaged or full, the app works without. */
export class CatalogueStorage {
  private readonly unsavedShardNames = new Set<string>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly files: Files,
    private readonly directory: string,
  ) {}

  /** Resolves to undefined unless every file is readable. */
  async read(): Promise<{ batches: Batch[]; cursor: string } | undefined> {
    const readFile = (name: string) => this.files.read(this.getPath(name)).catch(() => undefined);
    const manifest = parseStoredJson<{ cursor: string }>(await readFile('manifest'), manifestSchema);
    if (!manifest) return undefined;
    const texts = await Promise.all(SHARD_NAMES.map(readFile));
    const shards = texts.map((text) => parseStoredJson<Batch[]>(text, array().required()));
    return shards.every((shard) => shard !== undefined)
      ? { batches: shards.flat(), cursor: manifest.cursor }
      : undefined;
  }

  /** Rewrites the files of the changed batches, or all files when `changed` is undefined. */
  write(batchesById: ReadonlyMap<string, Batch>, cursor: string, changed: Batch[] | undefined): void {
    this.lastWrite = this.lastWrite
      .then(async () => {
        for (const name of changed?.map(({ id }) => id.charAt(0)) ?? SHARD_NAMES) this.unsavedShardNames.add(name);
        const activeBatches = [...batchesById.values()].filter(({ quantity }) => quantity > 0);
        for (const name of [...this.unsavedShardNames]) {
          await this.files.write(this.getPath(name), JSON.stringify(activeBatches.filter(({ id }) => id[0] === name)));
          this.unsavedShardNames.delete(name);
        }
        // The cursor goes last, so that an interrupted write is repaired by the next sync.
        await this.files.write(this.getPath('manifest'), JSON.stringify({ formatVersion: FORMAT_VERSION, cursor }));
      })
      .catch(() => undefined);
  }

  private getPath(name: string): string {
    return `${this.directory}/${name}.json`;
  }
}
