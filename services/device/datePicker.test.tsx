import { fireEvent, render, screen } from '@testing-library/react-native';

import { datePicker } from './datePicker';

function buildPicker(onChange: (value: string) => void) {
  return <datePicker.View mode="time" value="07:00" language="en" onChange={onChange} onDismiss={jest.fn()} />;
}

test('a re-render keeps the callbacks whose change reopens the Android dialog', async () => {
  await render(buildPicker(jest.fn()));
  const initialProps = { ...screen.getByTestId('date-picker').props };

  await screen.rerender(buildPicker(jest.fn()));

  expect(screen.getByTestId('date-picker').props.onValueChange).toBe(initialProps.onValueChange);
  expect(screen.getByTestId('date-picker').props.onDismiss).toBe(initialProps.onDismiss);
});

test('the picked time goes to the latest onChange', async () => {
  const onChange = jest.fn();
  await render(buildPicker(jest.fn()));
  await screen.rerender(buildPicker(onChange));

  await fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(2027, 1, 15, 16, 30));

  expect(onChange).toHaveBeenCalledWith('16:30');
});
