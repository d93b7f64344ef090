export { Outbox, OutboxStorageError } from './Outbox';
export { readEntries } from './storage';
export type { OutboxDraft, OutboxEntry, OutboxKind, SendContext } from './types';
