import { createHash } from 'node:crypto';

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { authorize } from './authorize';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual<object>('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  createURL: (path: string, { scheme }: { scheme: string }) => `${scheme}://${path}`,
}));

const API_URL = 'https://growbench.example';
const openBrowser = jest.mocked(openAuthSessionAsync);

function redirectWith(getState: (sentState: string) => string) {
  openBrowser.mockImplementation((url) => {
    const state = getState(new URL(url).searchParams.get('state') ?? '');
    return Promise.resolve({ type: 'success', url: `growbench://sign-in?code=the-code&state=${state}` });
  });
}

function answerTokenRequest(body: object) {
  return jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(JSON.stringify(body), { headers: { 'Content-Type': 'application/json' } }));
}

afterEach(() => jest.clearAllMocks());

test('the redirect is exchanged for a session token', async () => {
  redirectWith((state) => state);
  answerTokenRequest({ access_token: 'session-token', token_type: 'Bearer' });

  expect(await authorize(API_URL, 'pl')).toBe('session-token');
});

test('the token request carries the verifier of the challenge', async () => {
  redirectWith((state) => state);
  const fetchToken = answerTokenRequest({ access_token: 'session-token', token_type: 'Bearer' });

  await authorize(API_URL, 'pl');

  const challenge = new URL(openBrowser.mock.calls[0]![0]).searchParams.get('code_challenge');
  const verifier = new URLSearchParams(fetchToken.mock.calls[0]![1]?.body as string).get('code_verifier') ?? '';
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(challenge);
});

test('a redirect with another state is refused', async () => {
  redirectWith(() => 'another-state');

  await expect(authorize(API_URL, 'pl')).rejects.toThrow();
});

test('closing the browser signs nobody in', async () => {
  openBrowser.mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await authorize(API_URL, 'pl')).toBeUndefined();
});
