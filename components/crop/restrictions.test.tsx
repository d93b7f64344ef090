import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProfile, createMemoryServer } from '@/dev/memoryServer';
import { addLocation } from '@/dev/memoryServer/crop';
import type { Location } from '@/services/api';
import { fillField, openTab, pressButton, renderApp } from '@/test/renderApp';

import { applyRestriction } from './restrictions';

const restriction = { restrictionId: 'mildew', restrictedEntryUntil: '2099-01-02T07:00:00Z' };

async function openRestrictionSheet(fields: Partial<Location> = {}) {
  const server = createMemoryServer(buildProfile());
  addLocation(server, { code: 'B7', name: 'Bed 7', ...fields });
  await renderApp({ server });
  await openTab('Crop');
  await fillField('Plant, batch or location', 'bed');
  await pressButton(/Bed 7/);
  await pressButton(/Restrict entry|Change or allow entry/);
  return async function waitForSentInput() {
    await waitFor(() => expect(server.listCalls('restrictEntry')).toHaveLength(1));
    return server.listCalls('restrictEntry')[0]!.entryRestrictionInput;
  };
}

test("a duration is sent with the phone's time, so that the server can correct it", async () => {
  const waitForSentInput = await openRestrictionSheet();

  await fireEvent.press(screen.getByText(/^4\sh$/));
  await pressButton('Save');

  const { isFromDuration, at, sentAt } = await waitForSentInput();
  expect(isFromDuration).toBe(true);
  expect(Date.parse(sentAt!)).toBeGreaterThanOrEqual(Date.parse(at!));
});

test('lifting names the restriction that the member saw', async () => {
  const waitForSentInput = await openRestrictionSheet(restriction);

  await pressButton('Allow entry now');

  expect((await waitForSentInput()).replacedRestrictionId).toBe('mildew');
  await waitFor(() => expect(screen.queryByText(/^Do not enter until/)).toBeNull());
});

test.each([
  { name: 'lift', restrictedEntryUntil: undefined, expectedId: 'mildew' },
  { name: 'shorter time', restrictedEntryUntil: '2099-01-01T07:00:00Z', expectedId: 'mildew' },
  { name: 'longer time', restrictedEntryUntil: '2099-01-03T07:00:00Z', expectedId: 'queued' },
])("a queued $name can only extend a colleague's restriction", ({ restrictedEntryUntil, expectedId }) => {
  const location = { id: 'bed', areaId: 'area', code: 'B7', name: 'Bed 7', ...restriction };

  expect(applyRestriction(location, { clientId: 'queued', restrictedEntryUntil }).restrictionId).toBe(expectedId);
});
