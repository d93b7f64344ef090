import { configureStore, type UnknownAction } from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';

import { api, createHttpClient, getProblem, type ApiContext, type Problem } from '@/services/api';

type Endpoints = typeof api.endpoints;
export type OperationName = keyof Endpoints;
export type ArgumentOf<Name extends OperationName> = Endpoints[Name]['Types']['QueryArg'];
export type ResultOf<Name extends OperationName> = Endpoints[Name]['Types']['ResultType'];

export class ApiCallError extends Error {
  constructor(
    operationName: string,
    readonly problem: Problem | undefined,
  ) {
    super(`${operationName} failed: ${problem ? JSON.stringify(problem) : 'no response'}`);
  }
}

export interface ApiClient {
  apiUrl: string;
  token?: string;
  /** For the routes that have no generated endpoint. */
  httpClient: ApiContext['httpClient'];
  call<Name extends OperationName>(name: Name, argument: ArgumentOf<Name>): Promise<ResultOf<Name>>;
  /** Returns a client whose requests the dev server handles as if it were this instant. */
  at(instant: string): ApiClient;
}

interface ClientOptions {
  now?: string;
  adapter?: AxiosAdapter;
}

/** Calls the app's generated endpoints from the demo loader and from tests. */
export function createApiClient(apiUrl: string, token?: string, { now, adapter }: ClientOptions = {}): ApiClient {
  const httpClient = createHttpClient(apiUrl, token, adapter);
  if (now) httpClient.defaults.headers.common['X-Dev-Now'] = now;

  async function call<Name extends OperationName>(name: Name, argument: ArgumentOf<Name>): Promise<ResultOf<Name>> {
    // A store per call keeps RTK Query from answering out of its cache.
    const store = configureStore({
      reducer: { api: api.reducer },
      middleware: (getDefault) =>
        getDefault({
          thunk: { extraArgument: { httpClient } },
          immutableCheck: false,
          serializableCheck: false,
        }).concat(api.middleware),
    });
    const initiate = api.endpoints[name].initiate as unknown as (argument: unknown, options: object) => UnknownAction;
    const request = store.dispatch(initiate(argument, { track: false })) as unknown as {
      unwrap: () => Promise<ResultOf<Name>>;
    };
    return request.unwrap().catch((error: unknown) => Promise.reject(new ApiCallError(name, getProblem(error))));
  }

  return {
    apiUrl,
    token,
    httpClient,
    call,
    at: (instant) => createApiClient(apiUrl, token, { now: instant, adapter }),
  };
}
