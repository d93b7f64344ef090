import { randomUUID } from 'expo-crypto';

import { showError, type MemberServices } from '@/components/common';
import { t, translateProblem } from '@/i18n';
import { createHttpClient, type ApiContext, type Profile } from '@/services/api';
import type { Adapters } from '@/services/device/adapters';
import { Outbox } from '@/services/outbox';
import { startOfflineCache } from '@/store/offlineCache';
import { outboxSlice, sessionSlice } from '@/store/slices';
import { createStore, type AppStore } from '@/store/store';

import { features } from './features';
import { CACHE_DIRECTORY, type Session } from './storedSession';

/** Everything that lives as long as one token. */
export interface Runtime {
  id: string;
  token?: string;
  store: AppStore;
  memberServices?: MemberServices;
  stop: () => void;
}

interface RuntimeOptions {
  adapters: Adapters;
  apiUrl: string;
  onUnauthenticated: () => void;
}

export async function createRuntime({ token, profile }: Session, options: RuntimeOptions): Promise<Runtime> {
  const apiContext: ApiContext = {
    httpClient: createHttpClient(options.apiUrl, token, options.adapters.httpAdapter),
    onReachability: (isReachable) => store.dispatch(sessionSlice.actions.setOnline(isReachable)),
    onUnauthenticated: options.onUnauthenticated,
  };
  const store = createStore(apiContext);
  const member = token && profile ? await startMemberServices(store, apiContext, token, profile, options) : undefined;
  return {
    id: randomUUID(),
    token,
    store,
    memberServices: member?.services,
    stop() {
      // A late 401 for this token must not end the next session.
      apiContext.onUnauthenticated = undefined;
      member?.stop();
    },
  };
}

async function startMemberServices(
  store: AppStore,
  apiContext: ApiContext,
  token: string,
  profile: Profile,
  { adapters, apiUrl }: RuntimeOptions,
) {
  store.dispatch(sessionSlice.actions.setProfile(profile));
  const cacheDirectory = `${CACHE_DIRECTORY}/${profile.member.id}`;
  const outbox = new Outbox({
    accountId: profile.account.id,
    memberId: profile.member.id,
    kinds: features.flatMap((feature) => feature.outboxKinds ?? []),
    context: { dispatch: store.dispatch, apiContext, adapters },
    onChange: (entries) => store.dispatch(outboxSlice.actions.setEntries(entries)),
    onRejection: (problem) => showError(t('outbox.failed'), translateProblem(problem)),
  });
  const [stopOfflineCache] = await Promise.all([
    startOfflineCache({
      store,
      files: adapters.files,
      directory: `${cacheDirectory}/queries`,
      endpointNames: features.flatMap((feature) => feature.offlineEndpoints ?? []),
    }),
    outbox.load().catch(() => showError(t('outbox.unreadable'))),
  ]);
  const socket = adapters.createSocket(apiUrl, token);
  return {
    services: { outbox, socket, cacheDirectory },
    stop() {
      outbox.stop();
      socket.close();
      stopOfflineCache();
    },
  };
}
