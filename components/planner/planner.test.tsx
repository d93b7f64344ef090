import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';

import { buildProfile, createMemoryServer } from '@/dev/memoryServer';
import { addAssignment } from '@/dev/memoryServer/planning';
import { fillField, pressButton, renderApp } from '@/test/renderApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn().mockResolvedValue(undefined) }));

async function openPlanner() {
  const server = createMemoryServer(buildProfile('supervisor'));
  const assignment = addAssignment(server, { targetQty: 2000 });
  await renderApp({ server });
  await pressButton(/^Planner/);
  await screen.findByText('Published');
  return assignment;
}

test("the day plan goes to the phone's print dialog", async () => {
  await openPlanner();

  await pressButton('Print');

  await waitFor(() => expect(jest.mocked(printAsync).mock.calls[0]?.[0].html).toContain('2,000 pots'));
});

test("a colleague's edit is shown, and is overwritten only by choice", async () => {
  const assignment = await openPlanner();
  await pressButton(/^Potting/);
  await fillField('Target', '2500');
  Object.assign(assignment, { targetQty: 1500, revision: 2 });

  await pressButton('Save');
  await screen.findByText('A colleague has just changed this work to:');
  expect(assignment.targetQty).toBe(1500);
  await pressButton('Keep mine');
  await pressButton('Save');

  await waitFor(() => expect(assignment.targetQty).toBe(2500));
});
