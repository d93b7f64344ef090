import { act, screen, waitFor } from '@testing-library/react-native';

import { buildProfile, createMemoryServer, type MemoryServer } from '@/dev/memoryServer';
import { createCollaborationState } from '@/dev/memoryServer/collaboration';
import { t } from '@/i18n';
import { createFormatter } from '@/i18n/format';
import type { Notification } from '@/services/api';
import { seedReviewList } from '@/test/collaboration';
import { openTab, pressButton, renderApp } from '@/test/renderApp';

import { formatParameter, translateNotification } from './notificationText';

const format = createFormatter('en', 'nl', 'Europe/Amsterdam');

function addNotification(server: MemoryServer): Notification {
  const { notifications } = server.getState(createCollaborationState);
  const list = seedReviewList(server);
  const parameters = { reviewListId: list.id, listName: list.name, memberName: 'Sanne de Wit' };
  notifications.push({
    id: notifications.length + 1,
    kind: 'reviewLists.assigned',
    parameters,
    createdAt: list.createdAt,
  });
  return notifications.at(-1)!;
}

test.each([
  ['fromDate', '2027-02-15', 'Mon 15 Feb'],
  ['week', '2027-W14', 'Week 14'],
  ['approvedMin', 450, format.formatDuration(450)],
  ['startsAt', '2020-02-15T06:00:00Z', '15 Feb 2020 07:00'],
  ['title', { nl: 'Vorst', pl: 'Mróz' }, 'Vorst'],
  ['update', 'Frost tonight', 'Frost tonight'],
])('the parameter %s is formatted by its name', (name, value, expected) => {
  expect(formatParameter(name, value, format)).toBe(expected);
});

test('a kind from a newer server gets a general text', () => {
  const notification = { kind: 'weather.frost' as Notification['kind'], parameters: {} };

  expect(translateNotification(notification, t, format)).toMatch(/Update the app/);
});

test('a push message raises the badge, and a replay does not raise it again', async () => {
  const { server, pushGateway } = await renderApp();
  await screen.findByRole('tab', { name: 'Inbox' });
  const { kind } = addNotification(server);

  await act(() => pushGateway.deliver({ kind }));
  await screen.findByRole('tab', { name: 'Inbox, 1 new' });
  await act(() => pushGateway.replay());

  await waitFor(() => expect(server.listCalls('countUnreadNotifications')).toHaveLength(3));
  expect(screen.getByRole('tab', { name: 'Inbox, 1 new' })).toBeOnTheScreen();
  expect(pushGateway.registeredMemberIds).toEqual([server.profile.member.id]);
});

test('a push message that the user opened shows its record', async () => {
  const { server, pushGateway } = await renderApp();
  await screen.findByRole('tab', { name: 'Inbox' });
  const { kind, parameters } = addNotification(server);

  await act(() => pushGateway.deliver({ kind, openedParameters: parameters }));

  expect(await screen.findByText('0 of 2 done')).toBeOnTheScreen();
});

test('pressing a notification opens its record and marks it as read', async () => {
  const server = createMemoryServer(buildProfile());
  const notification = addNotification(server);
  await renderApp({ server });

  await openTab('Inbox');
  await pressButton(/Sanne de Wit asks you to help with “Spring count”/);

  expect(await screen.findByText('0 of 2 done')).toBeOnTheScreen();
  expect(notification.readAt).toBeDefined();
});
