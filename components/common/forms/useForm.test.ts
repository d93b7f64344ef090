import { act, renderHook } from '@testing-library/react-native';

import { useForm } from './useForm';

async function renderForm(onSubmit: (values: object, clientId: string) => Promise<unknown>) {
  return (await renderHook(() => useForm({ initialValues: { from: '', to: '' }, onSubmit }))).result;
}

test('two values set in one handler are both kept', async () => {
  const form = await renderForm(jest.fn());

  await act(() => {
    form.current.setValue('from', '2027-02-15');
    form.current.setValue('to', '2027-02-16');
  });

  expect(form.current.values).toEqual({ from: '2027-02-15', to: '2027-02-16' });
});

test('a retry carries the clientId of the failed attempt', async () => {
  const onSubmit = jest.fn<Promise<unknown>, [object, string]>().mockRejectedValue({});
  const form = await renderForm(onSubmit);

  await act(() => form.current.submit());
  await act(() => form.current.submit());

  expect(onSubmit.mock.calls[1]![1]).toBe(onSubmit.mock.calls[0]![1]);
});

test("the server's refusal appears beside the field that it names", async () => {
  const form = await renderForm(jest.fn().mockRejectedValue({ problem: { code: 'common.duplicate', field: 'to' } }));

  await act(() => form.current.submit());

  expect(form.current.getField('to').error).toBe('This is already in use');
});
