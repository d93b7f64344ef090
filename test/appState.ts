import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Tells the app's AppState listeners that it is in the foreground again. */
export async function returnFromBackground() {
  const { calls, results } = jest.spyOn(AppState, 'addEventListener').mock;
  const listeners = calls.flatMap(([event, listener], index) => {
    const subscription = results[index]?.value as { remove: jest.Mock };
    return event === 'change' && subscription.remove.mock.calls.length === 0 ? [listener] : [];
  });
  await act(() => listeners.forEach((listener) => listener('active')));
}
