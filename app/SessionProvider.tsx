import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { MemberServicesContext, ServicesContext, type Services } from '@/components/common';
import type { Adapters } from '@/services/device/adapters';

import { features } from './features';
import type { Runtime } from './runtime';
import { createSessionManager } from './sessionManager';

interface SessionProviderProps {
  adapters: Adapters;
  apiUrl: string;
  children: ReactNode;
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
