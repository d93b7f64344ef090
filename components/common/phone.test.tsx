import { act, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildProfile, createMemoryServer } from '@/dev/memoryServer';
import { setCameraPermission } from '@/test/camera';
import { fillField, openTab, pickNativeDate, pressButton, renderApp } from '@/test/renderApp';

async function openMemberForm() {
  await renderApp({ server: createMemoryServer(buildProfile('admin')) });
  await openTab('Me');
  await pressButton(/^Admin/);
  await pressButton(/^People/);
  await pressButton('Add person');
}

test('the native date picker sets a calendar date', async () => {
  await openMemberForm();

  await pressButton(/^Start date/);
  await pickNativeDate(new Date(2027, 1, 15, 23, 30));

  expect(await screen.findByRole('button', { name: 'Start date: 15 Feb 2027' })).toBeOnTheScreen();
});

test('the hardware back button asks before discarding typed input', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openMemberForm();
  await fillField('Name', 'Ion Popa');

  await act(() => addListener.mock.calls.some(([, listener]) => listener({ type: 'hardwareBackPress', timeStamp: 0 })));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a missing value is reported beside its field', async () => {
  await openMemberForm();

  await pressButton('Add and invite');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});

test("a form's button moves with the keyboard", async () => {
  await openMemberForm();

  expect(await screen.findByTestId('keyboard-footer')).toContainElement(
    screen.getByRole('button', { name: 'Add and invite' }),
  );
});

test('the tab bar clears the home bar', async () => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 });
  await renderApp();

  expect(await screen.findByTestId('tab-bar')).toHaveStyle({ paddingBottom: 34 });
});

test('a camera that was denied can be asked for again', async () => {
  setCameraPermission('denied');
  await renderApp({ signsIn: false });
  await pressButton('Scan my invitation');
  await screen.findByText('The camera is off');

  setCameraPermission('granted');
  await pressButton('Allow camera');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test("a camera that was denied for good leads to the phone's settings", async () => {
  setCameraPermission('blocked');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({ signsIn: false });

  await pressButton('Scan my invitation');
  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalled();
});
