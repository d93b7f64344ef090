import AsyncStorage from '@react-native-async-storage/async-storage';

import { yup } from '@/components/common';
import { api } from '@/services/api';
import { OutboxStorageError } from '@/services/outbox';
import { useAppDispatch, useProfile } from '@/store';
import { parseStoredJson } from '@/utils/json';

/** Work that has been started and not yet finished. It exists only on this phone. */
export interface RunningActivity {
  /** Becomes the entry's clientId, so that finishing twice stores one entry. */
  clientId: string;
  activityTypeId: string;
  assignmentId?: string;
  batchId?: string;
  locationId?: string;
  cropLabel: string;
  start: string;
}

const schema = yup.object({
  clientId: yup.string().required(),
  activityTypeId: yup.string().required(),
  start: yup.string().datetime().required(),
});

const formatStorageKey = (memberId: string) => `runningActivity:${memberId}`;

// A query, so that every screen shares one copy of the stored value.
const runningApi = api.injectEndpoints({
  endpoints: (build) => ({
    readRunningActivity: build.query<{ running?: RunningActivity }, string>({
      queryFn: async (memberId) => ({
        data: { running: parseStoredJson(await AsyncStorage.getItem(formatStorageKey(memberId)), schema) },
      }),
    }),
  }),
});

/** Returns the member's running activity, which survives a restart and a sign-out. */
export function useRunningActivity() {
  const dispatch = useAppDispatch();
  const memberId = useProfile().member.id;
  const { data } = runningApi.useReadRunningActivityQuery(memberId, { refetchOnMountOrArgChange: false });

  async function storeRunning(running: RunningActivity | undefined) {
    const key = formatStorageKey(memberId);
    await (running ? AsyncStorage.setItem(key, JSON.stringify(running)) : AsyncStorage.removeItem(key)).catch(
      (cause: unknown) => {
        throw new OutboxStorageError(`Cannot store ${key}`, { cause });
      },
    );
    await dispatch(runningApi.util.upsertQueryData('readRunningActivity', memberId, { running }));
  }

  return { running: data?.running, storeRunning };
}
