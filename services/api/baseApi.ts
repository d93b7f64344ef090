import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';

import type { Problem } from './generated';

/** A failed request. Without `problem`, the answer did not come from our server, or none came. */
export interface ApiError {
  problem?: Problem;
}

/** The thunk extra argument that the base query needs. */
export interface ApiContext {
  httpClient: AxiosInstance;
  onReachability?: (isReachable: boolean) => void;
  onUnauthenticated?: () => void;
}

interface Request {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
}

const REQUEST_TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 300_000;
const EXPORT_URL_PATTERN = /\/(exports|xlsx)$/;

export function createHttpClient(apiUrl: string, token?: string, adapter?: AxiosAdapter): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    adapter,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: () => true,
    // The server reads a list as one comma-separated parameter.
    paramsSerializer: (parameters: Record<string, string | number | boolean | string[] | undefined>) =>
      Object.entries(parameters)
        .filter(([, value]) => value !== undefined && String(value) !== '')
        .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
        .join('&'),
  });
}

/** Sends one request. Only JSON counts as an answer: a captive portal's HTML page must not confirm a write. */
export async function sendRequest(
  context: ApiContext,
  request: Request,
): Promise<{ data: unknown } | { error: ApiError }> {
  const { body, ...options } = request;
  const timeout =
    body instanceof FormData || EXPORT_URL_PATTERN.test(request.url) ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  // Without this header, axios labels a FormData as URL-encoded, which Android refuses to send.
  const headers = body instanceof FormData ? { 'Content-Type': 'multipart/form-data' } : undefined;
  const response = await context.httpClient
    .request<unknown>({ ...options, data: body, headers, timeout })
    .catch(() => undefined);
  const data = typeof response?.data === 'object' ? response.data : null;
  const isAnswer = response !== undefined && data !== null && (response.status < 300 || 'code' in data);
  context.onReachability?.(isAnswer);
  if (!isAnswer) return { error: {} };
  if (response.status === 401) context.onUnauthenticated?.();
  return response.status < 300 ? { data } : { error: { problem: data as Problem } };
}

const baseQuery: BaseQueryFn<Request, unknown, ApiError> = (request, { extra }) =>
  sendRequest(extra as ApiContext, request);

export const baseApi = createApi({ baseQuery, refetchOnMountOrArgChange: true, endpoints: () => ({}) });

/** Returns the server's problem from a rejected request or query error, if there is one. */
export function getProblem(error: unknown): Problem | undefined {
  return typeof error === 'object' && error !== null ? (error as ApiError).problem : undefined;
}
