import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Files, SecureStorage } from '@/services/device/adapters';

const TOKEN_KEY = 'dev:token';
const FILE_PREFIX = 'dev:file:';

export const secureStorage: SecureStorage = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};

async function listPaths(directory: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(`${FILE_PREFIX}${directory}/`))
    .map((key) => key.slice(FILE_PREFIX.length));
}

export const files: Files = {
  read: async (path) => (await AsyncStorage.getItem(FILE_PREFIX + path)) ?? undefined,
  write: (path, text) => AsyncStorage.setItem(FILE_PREFIX + path, text),
  list: listPaths,
  remove: async (path) =>
    AsyncStorage.multiRemove([path, ...(await listPaths(path))].map((removed) => FILE_PREFIX + removed)),
};
