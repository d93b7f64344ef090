import { screen } from '@testing-library/react-native';

import { buildProfile, createMemoryServer, type MemoryServer } from '@/dev/memoryServer';
import { addKnowledgeItem, createKnowledgeState } from '@/dev/memoryServer/knowledge';
import type { KnowledgeItem } from '@/services/api';
import { openTab, pressButton, renderApp } from '@/test/renderApp';
import { addDays, getDateInZone } from '@/utils/dates';

function addStep(server: MemoryServer, overrides?: Partial<KnowledgeItem>) {
  const knowledgeItemId = addKnowledgeItem(server, overrides).id;
  server.getState(createKnowledgeState).onboardingItems.push({ id: 'step-1', order: 1, knowledgeItemId });
}

function createStarterServer() {
  const startDate = addDays(getDateInZone(Date.now(), 'Europe/Amsterdam'), 9);
  const profile = buildProfile('worker', { startDate });
  return createMemoryServer({ ...profile, isNewStarter: true, permissions: ['profile.use', 'knowledge.read'] });
}

test('a new starter has the tabs Onboarding, Knowledge and Me, and a countdown', async () => {
  await renderApp({ server: createStarterServer() });

  expect(await screen.findByText('9 days to go')).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toEqual(
    ['Onboarding', 'Knowledge', 'Me'].map((name) => screen.getByRole('tab', { name })),
  );
});

test('a safety step is done offline as soon as it is acknowledged', async () => {
  const server = createStarterServer();
  addStep(server);
  await renderApp({ server });
  await pressButton('Continue');
  server.isReachable = false;

  await pressButton('Acknowledge');

  expect(await screen.findByText('1 of 1 done')).toBeOnTheScreen();
});

test('the row in Me goes away when the onboarding is finished', async () => {
  const server = createMemoryServer(buildProfile());
  addStep(server, { isSafety: false });
  await renderApp({ server });
  await openTab('Me');
  await pressButton(/Finish your onboarding/);

  await pressButton('Continue');
  await pressButton('Mark as read');
  await screen.findByText('1 of 1 done');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Knowledge bank/ })).toBeOnTheScreen();
  expect(screen.queryByText('Finish your onboarding')).toBeNull();
});
