import { getProblem, type Problem } from '@/services/api';

import { deleteEntry, readEntries, writeEntry } from './storage';
import type { OutboxDraft, OutboxEntry, OutboxKind, OutboxLane, SendContext } from './types';

const LANES: OutboxLane[] = ['clock', 'records', 'photos'];
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** The phone could not store an entry, so the write has not been accepted. */
export class OutboxStorageError extends Error {}

interface OutboxOptions {
  accountId: string;
  memberId: string;
  kinds: OutboxKind[];
  context: SendContext;
  onChange: (entries: OutboxEntry[]) => void;
  onRejection: (problem: Problem) => void;
}

function isRejection(problem: Problem | undefined): problem is Problem {
  return problem !== undefined && problem.status < 500 && problem.status !== 401 && problem.status !== 429;
}

/** The persisted queue of one member's writes. */
export class Outbox {
  private entries: OutboxEntry[] = [];
  private lastSequence = 0;
  private isStopped = false;
  private readonly busyLanes = new Set<OutboxLane>();
  private readonly retries = new Map<OutboxLane, { attemptCount: number; timeout?: ReturnType<typeof setTimeout> }>();

  constructor(private readonly options: OutboxOptions) {}

  async load(): Promise<void> {
    const entries = (await readEntries()).filter((entry) => entry.memberId === this.options.memberId);
    this.lastSequence = entries.at(-1)?.sequence ?? 0;
    this.setEntries(entries);
  }

  /** Resolves once the entry is stored on the phone. A draft with a queued clientId replaces that entry in place. */
  async enqueue<Payload>(kind: OutboxKind<Payload>, draft: OutboxDraft<Payload>): Promise<void> {
    const { accountId, memberId } = this.options;
    const replaced = this.entries.find((entry) => entry.clientId === draft.clientId);
    const sequence = replaced?.sequence ?? ++this.lastSequence;
    const createdAt = replaced?.createdAt ?? new Date().toISOString();
    await this.storeEntry({ ...draft, formatVersion: 1, kind: kind.name, sequence, accountId, memberId, createdAt });
    this.sendPending();
  }

  /** Sends a rejected entry again, unchanged. */
  async resend(entry: OutboxEntry): Promise<void> {
    await this.storeEntry({ ...entry, failure: undefined, retryProblem: undefined });
    this.sendPending();
  }

  async discard(entry: OutboxEntry): Promise<void> {
    await deleteEntry(entry);
    this.removeEntry(entry);
    this.sendPending();
  }

  /** Sends now, without waiting for a retry delay. */
  flush(): void {
    for (const retry of this.retries.values()) {
      clearTimeout(retry.timeout);
      retry.timeout = undefined;
    }
    this.sendPending();
  }

  stop(): void {
    this.isStopped = true;
    this.flush();
  }

  private sendPending(): void {
    for (const lane of LANES) {
      const isWaiting = this.isStopped || this.busyLanes.has(lane) || this.retries.get(lane)?.timeout !== undefined;
      const entry = isWaiting ? undefined : this.findNextEntry(lane);
      if (entry) void this.sendInLane(lane, entry);
    }
  }

  private findNextEntry(lane: OutboxLane): OutboxEntry | undefined {
    const unsentKeys = new Set<string>();
    for (const entry of this.entries) {
      const isBlocked = entry.failure !== undefined || entry.requires?.some((key) => unsentKeys.has(key));
      if (!isBlocked && this.findKind(entry)?.lane === lane) return entry;
      entry.provides?.forEach((key) => unsentKeys.add(key));
    }
    return undefined;
  }

  private async sendInLane(lane: OutboxLane, entry: OutboxEntry): Promise<void> {
    this.busyLanes.add(lane);
    try {
      await this.sendEntry(entry);
      this.retries.delete(lane);
    } catch (error) {
      this.setRetryProblem(entry, getProblem(error));
      this.scheduleRetry(lane);
    }
    this.busyLanes.delete(lane);
    this.sendPending();
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const kind = this.findKind(entry)!;
    let result: unknown;
    try {
      result = await kind.send(entry.payload, this.options.context);
    } catch (error) {
      const problem = getProblem(error);
      if (this.isStopped || !isRejection(problem)) throw error;
      await this.storeEntry({ ...entry, failure: problem });
      this.options.onRejection(problem);
      return;
    }
    if (this.isStopped) return;
    // Later entries are rebased first. If the app dies in between, this entry is resent and gets the same result.
    await this.rebaseLaterEntries(kind, entry, result);
    await deleteEntry(entry);
    kind.applyResult?.(entry.payload, result, this.options.context);
    this.removeEntry(entry);
  }

  private async rebaseLaterEntries(kind: OutboxKind, sent: OutboxEntry, result: unknown): Promise<void> {
    for (const later of this.entries.filter((entry) => entry.kind === sent.kind && entry.sequence > sent.sequence)) {
      const payload = kind.rebase?.(later.payload, sent.payload, result) ?? later.payload;
      if (payload !== later.payload) await this.storeEntry({ ...later, payload });
    }
  }

  private setRetryProblem(entry: OutboxEntry, retryProblem: Problem | undefined): void {
    if (retryProblem?.code === entry.retryProblem?.code) return;
    this.setEntries(this.entries.map((other) => (other === entry ? { ...entry, retryProblem } : other)));
  }

  private scheduleRetry(lane: OutboxLane): void {
    if (this.isStopped) return;
    const attemptCount = this.retries.get(lane)?.attemptCount ?? 0;
    const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
    // The random factor keeps a nursery's phones from retrying at the same moment.
    const timeout = setTimeout(
      () => {
        this.retries.set(lane, { attemptCount: attemptCount + 1 });
        this.sendPending();
      },
      delay * (0.5 + Math.random() / 2),
    );
    this.retries.set(lane, { attemptCount: attemptCount + 1, timeout });
  }

  private async storeEntry(entry: OutboxEntry): Promise<void> {
    await writeEntry(entry).catch((cause: unknown) => {
      throw new OutboxStorageError(`Cannot store outbox entry ${entry.clientId}`, { cause });
    });
    const otherEntries = this.entries.filter((other) => other.clientId !== entry.clientId);
    this.setEntries([...otherEntries, entry].sort((left, right) => left.sequence - right.sequence));
  }

  private removeEntry(entry: OutboxEntry): void {
    this.setEntries(this.entries.filter((other) => other.clientId !== entry.clientId));
    // A file that cannot be deleted costs only space.
    this.findKind(entry)
      ?.cleanUp?.(entry.payload, this.options.context)
      .catch(() => undefined);
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries = entries;
    this.options.onChange(entries);
  }

  private findKind(entry: OutboxEntry): OutboxKind | undefined {
    return this.options.kinds.find((kind) => kind.name === entry.kind);
  }
}
