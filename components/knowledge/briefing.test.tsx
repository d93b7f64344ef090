import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProfile, createMemoryServer, ProblemError } from '@/dev/memoryServer';
import { createClockRecords } from '@/dev/memoryServer/clock';
import { addKnowledgeItem } from '@/dev/memoryServer/knowledge';
import { pressButton, renderApp } from '@/test/renderApp';

async function openBriefingForm() {
  const server = createMemoryServer(buildProfile('supervisor'));
  addKnowledgeItem(server, { body: { en: 'Wear eye protection.', pl: 'Załóż okulary.' } });
  server.getState(createClockRecords).roster.members.push({ memberId: 'ion', displayName: 'Ion Popa' });
  await renderApp({ server });
  await pressButton(/^Crew/);
  await fireEvent.press(await screen.findByRole('checkbox', { name: /Ion Popa/ }));
  await pressButton(/briefing/i);
  await pressButton(/1 of 1 to brief/);
  return server;
}

test('a briefing recorded offline counts at once', async () => {
  const server = await openBriefingForm();
  server.isReachable = false;

  await pressButton('Record briefing');

  expect(await screen.findByText('Everyone is up to date')).toBeOnTheScreen();
});

test('a rejected briefing no longer counts', async () => {
  const server = await openBriefingForm();
  server.handle('recordBriefing', () => {
    throw new ProblemError(403, 'common.forbidden');
  });

  await pressButton('Record briefing');

  await waitFor(() => expect(screen.getByText("1 entry couldn't be sent")).toBeOnTheScreen());
  expect(await screen.findByText('1 of 1 to brief')).toBeOnTheScreen();
});

test("the supervisor can show the text in the crew's language", async () => {
  await openBriefingForm();

  await fireEvent.press(await screen.findByRole('radio', { name: 'Polski' }));

  expect(screen.getByText('Załóż okulary.')).toBeOnTheScreen();
});
