import { act, renderHook } from '@testing-library/react-native';
import { object, string } from 'yup';

import { startRuntime } from '../../../test/support/startRuntime';
import { RuntimeContext } from '../hooks/useRuntime';
import { useForm } from './useForm';

const schema = object({
  name: string().trim().required().max(4),
  code: string().required().min(3),
});

async function renderForm() {
  const { runtime } = await startRuntime();
  const { result, rerender } = await renderHook(
    (initialValues) => useForm({ schema, initialValues, fieldsValidatedOnBlur: ['code'] }),
    {
      initialProps: { name: '', code: '' },
      wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
    },
  );
  const getField = (fieldName) => result.current.getFieldProps(fieldName);
  return {
    announceText: jest.spyOn(runtime.services.screenReader, 'announceText'),
    rerender,
    getField,
    typeText: (fieldName, text) => act(async () => getField(fieldName).onChangeText(text)),
    submitForm: () => act(async () => result.current.submitValues()),
  };
}

test('shows the error of a field with text at once', async () => {
  const { getField, typeText } = await renderForm();
  await typeText('name', 'Amira');
  expect(getField('name').errorText).toBe('Too long. The limit is 4 characters.');
});

test('shows the error of an empty field only after a submission', async () => {
  const { getField, submitForm } = await renderForm();
  expect(getField('name').errorText).toBeUndefined();
  expect(await submitForm()).toBeNull();
  expect(getField('name').errorText).toBe('This can’t be empty.');
});

test('defers the error of a field in fieldsValidatedOnBlur', async () => {
  const { getField, typeText } = await renderForm();
  await typeText('code', '1');
  expect(getField('code').errorText).toBeUndefined();
  await act(async () => getField('code').onBlur());
  expect(getField('code').errorText).toBe('This isn’t a valid value.');
});

test('focuses the first invalid field on submission', async () => {
  const { getField, typeText, submitForm } = await renderForm();
  const input = { focus: jest.fn() };
  getField('code').ref(input);
  await typeText('name', 'Ali');
  await submitForm();
  expect(input.focus).toHaveBeenCalledTimes(1);
});

test('announces an error on submission only if it was already visible', async () => {
  const { announceText, submitForm } = await renderForm();
  await submitForm();
  expect(announceText).not.toHaveBeenCalled();
  await submitForm();
  expect(announceText.mock.calls).toEqual([['This can’t be empty.']]);
});

test('returns the values as the schema casts them', async () => {
  const { typeText, submitForm } = await renderForm();
  await typeText('name', ' Ali ');
  await typeText('code', '123');
  expect(await submitForm()).toEqual({ name: 'Ali', code: '123' });
});

test('applies new initial values to unedited fields only', async () => {
  const { rerender, typeText, submitForm } = await renderForm();
  await typeText('name', 'Ali');
  await rerender({ name: 'Sam', code: '456' });
  expect(await submitForm()).toEqual({ name: 'Ali', code: '456' });
});
