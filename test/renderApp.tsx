import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { writeSession } from '@/app/storedSession';
import { buildProfile, createMemoryServer, type MemoryServer } from '@/dev/memoryServer';
import { FakePushGateway } from '@/dev/standIns/FakePushGateway';
import { FakeSocket } from '@/dev/standIns/FakeSocket';
import { ImageViewer } from '@/dev/standIns/ImageViewer';
import { files, secureStorage } from '@/dev/standIns/storage';
import type { Adapters } from '@/services/device/adapters';
import { phoneAdapters } from '@/services/device/phoneAdapters';

export const API_URL = 'https://growbench.example';

interface RenderOptions {
  server?: MemoryServer;
  adapters?: Partial<Adapters>;
  /** False starts from what is stored, as after a restart. */
  signsIn?: boolean;
}

/** Renders the whole app on the native component tree, with the phone's adapters and the in-memory server. */
export async function renderApp({
  server = createMemoryServer(buildProfile()),
  adapters: overrides,
  signsIn = true,
}: RenderOptions = {}) {
  const socket = new FakeSocket();
  const pushGateway = new FakePushGateway();
  const adapters: Adapters = {
    ...phoneAdapters,
    secureStorage,
    files,
    ImageViewer,
    createSocket: () => socket,
    createPushGateway: () => pushGateway,
    httpAdapter: server.adapter,
    ...overrides,
  };
  if (signsIn) await writeSession(adapters, { token: 'member-token', profile: server.profile });
  await render(<App adapters={adapters} apiUrl={API_URL} />);
  return { server, socket, pushGateway, adapters };
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

export async function openTab(name: string) {
  await fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}(,|$)`) }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Picks a value in the open native picker. Android's dialog confirms it by itself; iOS has our Done button. */
export async function pickNativeDate(value: Date) {
  await fireEvent(await screen.findByTestId('date-picker'), 'valueChange', {}, value);
  if (Platform.OS === 'ios') await pressButton('Done');
}
