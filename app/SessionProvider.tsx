import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { MemberServicesContext, ServicesContext, type Services } from '@/components/common';
import { api, createHttpClient } from '@/services/api';
import type { Adapters } from '@/services/device/adapters';
import { createStore } from '@/store/store';

import { features } from './features';
import { createRuntime, type Runtime } from './runtime';
import { readSession, writeSession, type Session } from './storedSession';

interface SessionProviderProps {
  adapters: Adapters;
  apiUrl: string;
  children: ReactNode;
}

function createSessionManager(adapters: Adapters, apiUrl: string, onChange: (runtime: Runtime) => void) {
  let current: Runtime | undefined;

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

  return {
    start: async () => activateSession(await readSession(adapters)),
    stop: () => current?.stop(),
    actions: {
      signIn: (token: string) => replaceSession({ token }),
      enterOrganization: async (token: string) => {
        const request = api.endpoints.getProfile.initiate(undefined, { subscribe: false });
        await replaceSession({ token, profile: await createRequestStore(token).dispatch(request).unwrap() });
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

/** Renders its children once the stored session is loaded, and again from scratch whenever the token changes. */
export function SessionProvider({ adapters, apiUrl, children }: SessionProviderProps) {
  const [runtime, setRuntime] = useState<Runtime>();
  const [manager] = useState(() => createSessionManager(adapters, apiUrl, setRuntime));
  const token = runtime?.token;
  const services = useMemo<Services>(
    () => ({ adapters, apiUrl, token, features, ...manager.actions }),
    [adapters, apiUrl, token, manager],
  );

  useEffect(() => {
    void manager.start();
    return manager.stop;
  }, [manager]);

  if (!runtime) return null;
  return (
    <Provider key={runtime.id} store={runtime.store}>
      <ServicesContext value={services}>
        <MemberServicesContext value={runtime.memberServices}>{children}</MemberServicesContext>
      </ServicesContext>
    </Provider>
  );
}
