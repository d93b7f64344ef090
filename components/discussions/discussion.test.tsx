import { act, fireEvent, screen } from '@testing-library/react-native';

import { createCollaborationState } from '@/dev/memoryServer/collaboration';
import { ProblemError } from '@/dev/memoryServer';
import { fillField, pressButton, renderApp } from '@/test/renderApp';

const context = { contextType: 'batch', contextId: '00000000-0000-4000-8000-0000000000b1' };

async function openDiscussion() {
  const app = await renderApp();
  await screen.findByRole('tab', { name: 'Inbox' });
  await act(() => app.pushGateway.deliver({ kind: 'discussions.added', openedParameters: context }));
  // Gifted Chat renders its list after its first layout.
  await fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', { nativeEvent: { layout: { height: 600 } } });
  return app;
}

test("a colleague's message appears when thread:message arrives", async () => {
  const { server, socket } = await openDiscussion();
  const message = {
    id: 'message',
    sequence: 1,
    memberId: 'ion',
    memberName: 'Ion Popa',
    text: 'Aphids?',
    photoKeys: [],
  };
  server
    .getState(createCollaborationState)
    .messages.push({ ...message, ...context, createdAt: '2027-02-01T08:00:00Z' });

  await act(() => socket.deliver('thread:message', { externalId: `thread:${context.contextId}` }));

  expect(await screen.findByText('Aphids?')).toBeOnTheScreen();
  expect(screen.getByText('09:00')).toBeOnTheScreen();
});

test('a message that fails stays in the field, and its retry has the same clientId', async () => {
  const { server } = await openDiscussion();
  server.handle('postThreadMessage', () => {
    throw new ProblemError(500, 'common.internal');
  });
  await fillField('Message', 'Aphids?');

  await pressButton('Send');
  await screen.findByText(/That didn't work/);
  await pressButton('Send');
  await screen.findByText(/That didn't work/);

  const [firstAttempt, retry] = server.listCalls('postThreadMessage');
  expect(retry).toEqual(firstAttempt);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Aphids?');
});

test('leaving with an unsent message asks first', async () => {
  await openDiscussion();
  await fillField('Message', 'Aphids?');

  await pressButton('Back');

  expect(await screen.findByText('Discard your message?')).toBeOnTheScreen();
});
