import { screen } from '@testing-library/react-native';

import { scanCode, setCameraPermission } from '@/test/camera';
import { openTab, pressButton, renderApp } from '@/test/renderApp';

test('signing out returns to the welcome screen', async () => {
  await renderApp();

  await openTab('Me');
  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a scanned invitation greets the invited person', async () => {
  setCameraPermission('granted');
  const { server } = await renderApp({ signsIn: false });
  server.handle('previewInvitation', () => ({ displayName: 'Ion Popa', organizationName: 'De Linde' }));

  await pressButton('Scan my invitation');
  await scanCode('ABCD-EFGH-JKLM');

  expect(await screen.findByText('Welcome, Ion')).toBeOnTheScreen();
});
