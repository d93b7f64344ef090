import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';

import { buildProfile, createMemoryServer, type MemoryServer } from '@/dev/memoryServer';
import type { Invitation, SetupProgress } from '@/services/api';
import { fillField, openTab, pressButton, renderApp } from '@/test/renderApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const progressAfterStock: SetupProgress = {
  hasArea: true,
  hasSite: true,
  hasColleague: true,
  hasBatch: true,
  hasLeaveGrant: false,
  hasKnowledgeItem: false,
};

function createAdminServer(): MemoryServer {
  return createMemoryServer(buildProfile('admin'));
}

async function openMemberForm(server = createAdminServer()) {
  await renderApp({ server });
  await openTab('Me');
  for (const name of [/^Admin/, /^People/, 'Add person']) await pressButton(name);
}

describe('the set-up checklist', () => {
  test('stays until leave is granted and an instruction is written', async () => {
    const server = createAdminServer();
    server.handle('getSetupProgress', () => progressAfterStock);

    await renderApp({ server });

    expect(await screen.findByText('4 of 6 done')).toBeOnTheScreen();
  });

  test('omits the step of a disabled module', async () => {
    const server = createAdminServer();
    server.profile.organization.modules = ['time', 'crop', 'knowledge'];
    server.handle('getSetupProgress', () => progressAfterStock);

    await renderApp({ server });

    expect(await screen.findByText('Write your instructions')).toBeOnTheScreen();
    expect(screen.queryByText('Grant leave')).toBeNull();
  });
});

test('the member form warns while the working week differs from the contract', async () => {
  await openMemberForm();

  await fillField('Contracted hours a week', '32');
  expect(await screen.findByText(/adds up to 40\sh, but the contract is 32\sh/)).toBeOnTheScreen();

  await fillField('Fri', '0');
  expect(screen.queryByText(/adds up to/)).toBeNull();
});

test.each<[Invitation['language'], string]>([
  ['nl', 'Werkt één keer, tot 17 januari 15:05'],
  [undefined, 'Works once, until 17 January 15:05'],
])('the slip of a member with language %s reads "%s"', async (language, expectedText) => {
  jest.mocked(printAsync).mockReset().mockResolvedValue();
  const server = createAdminServer();
  server.handle('createMember', () => server.profile.member);
  server.handle('inviteMember', ({ memberId }) => ({
    memberId,
    language,
    displayName: 'Pieter Bos',
    code: 'AAAA-BBBB-CCCC',
    expiresAt: '2035-01-17T14:05:00Z',
    mailStatus: 'none' as const,
  }));
  await openMemberForm(server);
  await fillField('Name', 'Pieter Bos');
  await pressButton('Add and invite');

  await pressButton('Print');

  await waitFor(() => expect(jest.mocked(printAsync).mock.lastCall?.[0].html).toContain(expectedText));
});
