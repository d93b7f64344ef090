import { printAsync } from 'expo-print';

import { html } from '@/utils/html';

import { documents } from './documents';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const document = html`<p>Roll call</p>`;

beforeEach(() => jest.mocked(printAsync).mockReset().mockResolvedValue());

test('an A4 document has the margins option that iOS needs', async () => {
  await documents.print(document);

  expect(jest.mocked(printAsync).mock.lastCall?.[0].margins).toEqual({ top: 42, right: 42, bottom: 42, left: 42 });
});

test('a label has its own size and no margins', async () => {
  await documents.print(document, { width: 162, height: 90 });

  expect(printAsync).toHaveBeenCalledWith({ html: document.markup, width: 162, height: 90 });
});

test('closing the iOS print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(documents.print(document)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(documents.print(document)).rejects.toThrow('Printing failed');
});
