import type { AxiosAdapter } from 'axios';

import { createHttpClient, sendRequest } from './baseApi';

function sendWithResponse(status: number, body: string) {
  const adapter: AxiosAdapter = (config) =>
    Promise.resolve({ status, statusText: '', headers: {}, config, data: body });
  return sendRequest(
    { httpClient: createHttpClient('https://growbench.example', 'token', adapter) },
    { url: '/areas', method: 'POST' },
  );
}

test.each([200, 403])("a captive portal's page with status %d neither confirms nor rejects a write", async (status) => {
  expect(await sendWithResponse(status, '<html>Accept the terms</html>')).toEqual({ error: {} });
});

test("the server's problem is passed on", async () => {
  const problem = { status: 409, code: 'common.duplicate', title: '' };

  expect(await sendWithResponse(409, JSON.stringify(problem))).toEqual({ error: { problem } });
});
