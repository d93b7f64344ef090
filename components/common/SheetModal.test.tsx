import { render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { SheetModal } from './SheetModal';

function buildSheets(nestedText?: string) {
  return (
    <SheetModal label="Form" onClose={jest.fn()}>
      <Text>Form</Text>
      {nestedText && (
        <SheetModal label="Question" onClose={jest.fn()}>
          <Text>{nestedText}</Text>
        </SheetModal>
      )}
    </SheetModal>
  );
}

test('a nested sheet has a native modal of its own on Android only', async () => {
  await render(buildSheets('Discard?'));

  expect(screen.getByText('Discard?')).toBeOnTheScreen();
  expect(screen.getAllByTestId('sheet-modal')).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});

test('a nested sheet shows its latest children', async () => {
  await render(buildSheets('Discard?'));

  await screen.rerender(buildSheets('Discarding failed'));

  expect(screen.getByText('Discarding failed')).toBeOnTheScreen();
});

test('closing a nested sheet returns to its parent', async () => {
  await render(buildSheets('Discard?'));

  await screen.rerender(buildSheets());

  expect(screen.queryByText('Discard?')).not.toBeOnTheScreen();
  expect(screen.getByText('Form')).toBeOnTheScreen();
});
