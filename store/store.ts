import { configureStore } from '@reduxjs/toolkit';

import { api, type ApiContext } from '@/services/api';

import { outboxSlice, sessionSlice } from './slices';

/** Each session has a store of its own, so no cached record or request in flight can cross to another. */
export function createStore(apiContext: ApiContext) {
  return configureStore({
    reducer: { api: api.reducer, session: sessionSlice.reducer, outbox: outboxSlice.reducer },
    middleware: (getDefaultMiddleware) =>
      // The development checks walk the whole cache after every action.
      getDefaultMiddleware({
        thunk: { extraArgument: apiContext },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
