import AsyncStorage from '@react-native-async-storage/async-storage';
import { array, object, string } from 'yup';

import type { Profile } from '@/services/api';
import type { Adapters } from '@/services/device/adapters';
import { parseStoredJson } from '@/utils/json';

export const CACHE_DIRECTORY = 'cache';
const PROFILE_KEY = 'profile';

const profileSchema = object({
  account: object({ id: string().required() }).required(),
  member: object({ id: string().required() }).required(),
  organization: object({ id: string().required(), timeZone: string().required() }).required(),
  permissions: array().required(),
});

export interface Session {
  token?: string;
  profile?: Profile;
}

/** Unreadable storage reads as signed out. The outbox is stored separately and is not affected. */
export async function readSession({ secureStorage }: Adapters): Promise<Session> {
  const token = await secureStorage.readToken().catch(() => null);
  if (!token) return {};
  const storedProfile = await AsyncStorage.getItem(PROFILE_KEY).catch(() => null);
  return { token, profile: parseStoredJson<Profile>(storedProfile, profileSchema) };
}

/** Without a stored profile, the next start fetches it. */
export function writeProfile(profile: Profile): Promise<void> {
  return AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile)).catch(() => undefined);
}

/** The profile is removed first, so that an interruption never pairs it with another member's token. */
export async function writeSession({ secureStorage, files }: Adapters, { token, profile }: Session): Promise<void> {
  await AsyncStorage.removeItem(PROFILE_KEY);
  await (token ? secureStorage.writeToken(token) : secureStorage.deleteToken());
  await (profile ? writeProfile(profile) : files.remove(CACHE_DIRECTORY));
}
