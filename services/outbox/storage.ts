import AsyncStorage from '@react-native-async-storage/async-storage';
import { mixed, number, object, string } from 'yup';

import { parseStoredJson } from '@/utils/json';

import type { OutboxEntry } from './types';

const KEY_PREFIX = 'outbox:';

const entrySchema = object({
  formatVersion: number().oneOf([1]).required(),
  clientId: string().required(),
  kind: string().required(),
  sequence: number().required(),
  accountId: string().required(),
  memberId: string().required(),
  createdAt: string().required(),
  summary: object({ title: string().defined() }).required(),
  payload: mixed().required(),
});

// One key per entry: Android limits the size of a row, and a damaged row then costs one entry.
function getKey(entry: OutboxEntry): string {
  return `${KEY_PREFIX}${entry.memberId}:${entry.clientId}`;
}

/** Returns the entries of every member, in order. An unreadable entry is skipped and left in storage. */
export async function readEntries(): Promise<OutboxEntry[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const rows = await AsyncStorage.multiGet(keys);
  return rows
    .flatMap(([, text]) => parseStoredJson<OutboxEntry>(text, entrySchema) ?? [])
    .sort((left, right) => left.sequence - right.sequence);
}

export function writeEntry(entry: OutboxEntry): Promise<void> {
  return AsyncStorage.setItem(getKey(entry), JSON.stringify(entry));
}

export function deleteEntry(entry: OutboxEntry): Promise<void> {
  return AsyncStorage.removeItem(getKey(entry));
}
