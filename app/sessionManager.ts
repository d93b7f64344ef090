import { changeLanguage, type Language } from '@/i18n';
import { api, createHttpClient } from '@/services/api';
import type { Adapters } from '@/services/device/adapters';
import { createStore } from '@/store/store';

import { createRuntime, type Runtime } from './runtime';
import { readSession, writeSession, type Session } from './storedSession';

/** Owns the runtime of the current token, and calls `onChange` with each one that replaces it. */
export function createSessionManager(adapters: Adapters, apiUrl: string, onChange: (runtime: Runtime) => void) {
  let current: Runtime | undefined;
  let chosenLanguage: Language | undefined;

  async function activateSession(session: Session) {
    current = await createRuntime(session, { adapters, apiUrl, onUnauthenticated: () => void replaceSession({}) });
    onChange(current);
  }

  async function replaceSession(session: Session) {
    current?.stop();
    // When storage fails, the session still works until the app is closed.
    await writeSession(adapters, session).catch(() => undefined);
    await activateSession(session);
  }

  function createRequestStore(token?: string) {
    return createStore({ httpClient: createHttpClient(apiUrl, token, adapters.httpAdapter) });
  }

  async function enterOrganization(token: string) {
    const { dispatch } = createRequestStore(token);
    if (chosenLanguage) {
      await dispatch(api.endpoints.setLanguage.initiate({ languageInput: { language: chosenLanguage } })).unwrap();
      chosenLanguage = undefined;
    }
    const profile = await dispatch(api.endpoints.getProfile.initiate(undefined, { subscribe: false })).unwrap();
    await replaceSession({ token, profile });
  }

  return {
    start: async () => activateSession(await readSession(adapters)),
    stop: () => current?.stop(),
    actions: {
      signIn: (token: string) => replaceSession({ token }),
      enterOrganization,
      acceptInvitation: async (accountToken: string, code: string) => {
        const request = api.endpoints.acceptInvitation.initiate({ invitationCode: { code } });
        await enterOrganization((await createRequestStore(accountToken).dispatch(request).unwrap()).token);
      },
      chooseLanguage: (language: Language) => {
        chosenLanguage = language;
        return changeLanguage(language);
      },
      signOut: async () => {
        const token = current?.token;
        await replaceSession({});
        // Signing out works offline too: the phone has forgotten the token, and the server's session expires.
        void createRequestStore(token).dispatch(api.endpoints.signOut.initiate());
      },
    },
  };
}
