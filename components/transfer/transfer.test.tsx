import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { buildProfile, createMemoryServer } from '@/dev/memoryServer';
import type { ImportSummary } from '@/services/api';
import { openTab, pressButton, renderApp } from '@/test/renderApp';

import { assignField } from './columns';
import { listEnabledKinds } from './kinds';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const emptyList = { count: 0, items: [] };
const summary: ImportSummary = {
  ambiguities: {},
  columns: [{ header: 'Name', example: 'Marta', field: 'name' }],
  fields: ['name', 'ignored'],
  missingFields: [],
  sheetNames: [],
  isMonthFirst: false,
  created: { count: 1, items: [{ row: 2, label: 'Marta' }] },
  changed: emptyList,
  unchangedCount: 0,
  refusedCount: 0,
  refusals: [],
  newProducts: emptyList,
  newLocations: emptyList,
  newAreas: emptyList,
  newStages: emptyList,
  reducedForecasts: emptyList,
  keepsForecasts: false,
  needsReadyWeek: false,
  createdMemberIds: [],
};

async function openAdminRow(name: string, preview = summary) {
  const server = createMemoryServer(buildProfile('admin'));
  server.handle('previewImport', () => preview);
  server.handle('runImport', () => summary);
  server.handle('exportOrganization', () => ({ fileName: 'Growbench.xlsx', contentType: 'text/csv', content: 'UEs=' }));
  const httpAdapter = jest.fn(server.adapter);
  await renderApp({ server, adapters: { httpAdapter } });
  await openTab('Me');
  await pressButton(/^Admin/);
  await pressButton(new RegExp(`^${name}`));
  return { server, httpAdapter };
}

async function pickStaffList(size = 2000) {
  const asset = { uri: 'file:///cache/staff.csv', name: 'staff.csv', mimeType: 'text/csv', size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await pressButton(/^People/);
  await pressButton('Choose a file');
}

async function openPreview() {
  await screen.findByText('Marta');
  await pressButton('Continue');
}

test('the picked document is uploaded as multipart from its file', async () => {
  // Node.js's FormData turns React Native's file descriptor into text, so it is read as it is appended.
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  const { httpAdapter } = await openAdminRow('Import');

  await pickStaffList();
  await openPreview();
  await pressButton('Import now');

  await screen.findByText('Your file is in');
  expect(appendPart).toHaveBeenLastCalledWith('file', {
    uri: 'file:///cache/staff.csv',
    name: 'staff.csv',
    type: 'text/csv',
  });
  const [request] = httpAdapter.mock.calls.find(([{ url }]) => url === '/imports')!;
  expect(request.data).toBeInstanceOf(FormData);
  expect(request.headers.get('Content-Type')).toBe('multipart/form-data');
});

test('a file over 10 MB is refused without being uploaded', async () => {
  const { server } = await openAdminRow('Import');

  await pickStaffList(10 * 2 ** 20 + 1);

  expect(await screen.findByText('That is too large. The limit is 10 MB.')).toBeOnTheScreen();
  expect(server.listCalls('previewImport')).toEqual([]);
});

test('going back from the preview returns to the columns with the file kept', async () => {
  await openAdminRow('Import');
  await pickStaffList();
  await openPreview();

  await pressButton('Back');

  expect(await screen.findByText('staff.csv')).toBeOnTheScreen();
});

test('forecasts that the server proposes to keep show no reduction until the switch is turned off', async () => {
  const reducedForecasts = { count: 1, items: [{ row: 0, label: 'Salvia', previousQty: 900, qty: 400 }] };
  const { server } = await openAdminRow('Import', { ...summary, reducedForecasts, keepsForecasts: true });
  await pickStaffList();
  await openPreview();
  expect(await screen.findByText('900')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('switch', { name: /^Keep the forecasts/ }));

  expect(await screen.findByText('900 → 400')).toBeOnTheScreen();
  await waitFor(() => expect(server.listCalls('previewImport').at(-1)).toMatchObject({ forecasts: 'reduce' }));
});

test('an export with history opens the share sheet', async () => {
  const { server } = await openAdminRow('Export');

  await fireEvent.press(await screen.findByRole('radio', { name: /^Everything, with history/ }));
  await pressButton('Share the workbook');

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Growbench\.xlsx$/), expect.anything()),
  );
  expect(server.listCalls('exportOrganization')).toEqual([{ includesHistory: true }]);
});

test('only the kinds of enabled modules are offered', () => {
  expect(listEnabledKinds(['time'])).toEqual(['members']);
  expect(listEnabledKinds(['crop'])).toEqual(['members', 'products', 'locations', 'batches']);
});

test('a field moves away from the column that had it', () => {
  const columns = (['quantity', 'ignored'] as const).map((field) => ({ header: '', example: '', field }));

  expect(assignField(columns, 1, 'quantity')).toEqual(['ignored', 'quantity']);
});
