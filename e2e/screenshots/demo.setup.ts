import { expect, test } from '@playwright/test';

import { isDemoLoaded, loadDemo } from '@/dev/demo/loadDemo';

import { API_URL } from '../support/environment';

test('the demo nursery loads through the API', async () => {
  if (!(await isDemoLoaded(API_URL))) await loadDemo(API_URL);

  expect(await isDemoLoaded(API_URL)).toBe(true);
});
