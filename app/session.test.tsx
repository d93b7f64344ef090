import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { buildProfile, createMemoryServer, ProblemError } from '@/dev/memoryServer';
import { changeLanguage } from '@/i18n';
import { secureStorage } from '@/services/device/secureStorage';
import { Outbox } from '@/services/outbox';
import { returnFromBackground } from '@/test/appState';
import { openTab, pressButton, renderApp } from '@/test/renderApp';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

async function listStoredFiles(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('dev:file:'));
}

afterEach(() => act(() => changeLanguage('en')));

test('signing in keeps the token in the secure store', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);
  await renderApp({ signsIn: false, adapters: { secureStorage, authorize: () => Promise.resolve('account-token') } });

  await pressButton('Sign in');

  await screen.findByText('Hello, Marta');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('sessionToken', 'member-token');
});

test('an unreachable server keeps the stored session and shows the offline banner', async () => {
  const server = createMemoryServer(buildProfile());
  server.isReachable = false;

  await renderApp({ server });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('Hello, Marta')).toBeOnTheScreen();
});

test('a 401 returns to sign-in', async () => {
  const server = createMemoryServer(buildProfile());
  server.handle('getProfile', () => {
    throw new ProblemError(401, 'common.unauthenticated');
  });

  await renderApp({ server });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('signing out removes the cached reads', async () => {
  await renderApp();
  await waitFor(async () => expect(await listStoredFiles()).not.toEqual([]));

  await openTab('Me');
  await pressButton('Sign out');
  await pressButton('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(await listStoredFiles()).toEqual([]);
});

test('the app starts when everything that it stored is damaged', async () => {
  const { server } = await renderApp();
  await waitFor(async () => expect(await listStoredFiles()).not.toEqual([]));
  await screen.unmount();
  await AsyncStorage.multiSet(['profile', ...(await listStoredFiles())].map((key) => [key, '{"damaged']));

  await renderApp({ server, signsIn: false });

  expect(await screen.findByText('Hello, Marta')).toBeOnTheScreen();
});

test('returning from the background refetches', async () => {
  const { server } = await renderApp();
  await screen.findByText('Hello, Marta');
  server.profile = buildProfile('worker', { displayName: 'Ion Popa' });

  await returnFromBackground();

  expect(await screen.findByText('Hello, Ion')).toBeOnTheScreen();
});

test('returning from the background reconnects the socket', async () => {
  const { socket } = await renderApp();
  await screen.findByText('Hello, Marta');
  const connect = jest.spyOn(socket, 'connect');

  await returnFromBackground();

  expect(connect).toHaveBeenCalledTimes(1);
});

test('returning from the background flushes the outbox', async () => {
  await renderApp();
  await screen.findByText('Hello, Marta');
  const flush = jest.spyOn(Outbox.prototype, 'flush');

  await returnFromBackground();

  expect(flush).toHaveBeenCalled();
});

test("the language falls back to the organization's", async () => {
  const profile = buildProfile();

  await renderApp({
    server: createMemoryServer({ ...profile, organization: { ...profile.organization, defaultLanguage: 'es' } }),
  });

  expect(await screen.findByText('Hola, Marta')).toBeOnTheScreen();
});

test("the member's language comes before the organization's", async () => {
  await renderApp({ server: createMemoryServer(buildProfile('worker', { language: 'pl' })) });

  expect(await screen.findByText('Cześć, Marta')).toBeOnTheScreen();
});

test("a language chosen before sign-in becomes the member's", async () => {
  const { server } = await renderApp({
    signsIn: false,
    adapters: { authorize: () => Promise.resolve('account-token') },
  });
  await pressButton(/English/);
  await fireEvent.press(await screen.findByRole('radio', { name: /Polski/ }));

  await pressButton('Zaloguj się');

  expect(await screen.findByText('Cześć, Marta')).toBeOnTheScreen();
  expect(server.profile.member.language).toBe('pl');
});

test("signing in without choosing a language keeps the member's", async () => {
  const server = createMemoryServer(buildProfile('worker', { language: 'pl' }));
  await renderApp({ server, signsIn: false, adapters: { authorize: () => Promise.resolve('account-token') } });

  await pressButton('Sign in');

  expect(await screen.findByText('Cześć, Marta')).toBeOnTheScreen();
});

test('the sales role has no Today tab', async () => {
  await renderApp({ server: createMemoryServer(buildProfile('sales')) });

  await screen.findByRole('tab', { name: 'Me' });
  expect(screen.queryByRole('tab', { name: 'Today' })).toBeNull();
});
