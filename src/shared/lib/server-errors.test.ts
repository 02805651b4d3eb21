import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { ApiError } from '@/src/api/errors';

import { applyServerErrors } from './server-errors';

function getFormErrors(error) {
  const { result } = renderHook(() => {
    const form = useForm({ defaultValues: { name: '', options: [{ key: '8' }] } });
    return { form, errors: form.formState.errors };
  });
  act(() => applyServerErrors(result.current.form, error));
  return result.current.errors;
}

function buildApiError(attr, detail) {
  return new ApiError(400, [{ code: 'invalid', detail, attr }]);
}

test('sets a field error on the field with the same path', () => {
  const errors = getFormErrors(buildApiError('options.0.key', 'Key 8 is taken.'));

  expect(errors.options[0].key.message).toBe('Key 8 is taken.');
  expect(errors.root).toBeUndefined();
});

test.each([null, 'timeZone'])('sets an error with attr %s on the root', (attr) => {
  expect(getFormErrors(buildApiError(attr, 'Not allowed.')).root.message).toBe('Not allowed.');
});

test('hides the message of a programming error', () => {
  const errors = getFormErrors(new TypeError('x is undefined'));

  expect(errors.root.message).toBe('Something went wrong. Try again.');
});
