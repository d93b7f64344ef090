import { screen } from '@testing-library/react-native';

import { buildProfile, createMemoryServer } from '@/dev/memoryServer';
import { renderApp } from '@/test/renderApp';

test.each([
  ['sales', 'Sales'],
  ['admin', 'Today'],
] as const)('the role %s opens on the tab %s', async (role, tabName) => {
  await renderApp({ server: createMemoryServer(buildProfile(role)) });

  expect(await screen.findByRole('tab', { name: tabName, selected: true })).toBeOnTheScreen();
});
