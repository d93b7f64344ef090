import { AuthRequest, exchangeCodeAsync, makeRedirectUri } from 'expo-auth-session';

import type { Authorize } from './adapters';

const CLIENT_ID = 'growbench-app';

export const authorize: Authorize = async (apiUrl, language) => {
  const discovery = { authorizationEndpoint: `${apiUrl}/oauth/authorize`, tokenEndpoint: `${apiUrl}/oauth/token` };
  const redirectUri = makeRedirectUri({ scheme: 'growbench', path: 'sign-in' });
  const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri, extraParams: { ui_locales: language } });
  // The page sets no cookie, and an ephemeral session spares iOS users a consent dialog.
  const result = await request.promptAsync(discovery, { preferEphemeralSession: true });
  if (result.type === 'error') throw result.error ?? new Error('The authorization response is invalid');
  if (result.type !== 'success') return undefined;

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const code = result.params.code ?? '';
  return (await exchangeCodeAsync({ clientId: CLIENT_ID, code, redirectUri, extraParams }, discovery)).accessToken;
};
