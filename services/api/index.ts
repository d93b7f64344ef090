import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { ApiContext, baseApi } from './baseApi';

export { createHttpClient, getProblem, sendRequest, type ApiContext, type ApiError } from './baseApi';
export * from './generated';
export { createPagedQuery, type PagedQuery } from './pagedQuery';

interface ApiState {
  api: ReturnType<typeof baseApi.reducer>;
}

export type ApiDispatch = ThunkDispatch<ApiState, ApiContext, UnknownAction>;
