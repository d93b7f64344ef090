import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildProfile, createMemoryServer } from '@/dev/memoryServer';
import { returnFromBackground } from '@/test/appState';
import { setCameraPermission } from '@/test/camera';
import { fillField, openTab, pickNativeDate, pressButton, renderApp } from '@/test/renderApp';

const NOTCH_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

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

test('the hardware back button closes a sheet', async () => {
  await renderApp();
  await openTab('Me');
  await pressButton(/Change password/);

  await fireEvent(await screen.findByTestId('sheet-modal'), 'requestClose');

  expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen();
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

test("a sheet's button moves with the keyboard", async () => {
  await renderApp();
  await openTab('Me');

  await pressButton(/Change password/);

  expect(await screen.findByTestId('keyboard-sheet')).toContainElement(screen.getByRole('button', { name: 'Save' }));
});

test('a screen clears the status bar', async () => {
  jest.mocked(useSafeAreaInsets).mockReturnValue(NOTCH_INSETS);
  await renderApp();

  expect(await screen.findByTestId('screen')).toHaveStyle({ paddingTop: 47 });
});

test('the tab bar clears the home bar', async () => {
  jest.mocked(useSafeAreaInsets).mockReturnValue(NOTCH_INSETS);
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

test("a camera that is allowed in the phone's settings starts on return", async () => {
  setCameraPermission('blocked');
  await renderApp({ signsIn: false });
  await pressButton('Scan my invitation');
  await screen.findByText('The camera is off');

  setCameraPermission('granted');
  await returnFromBackground();

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});
