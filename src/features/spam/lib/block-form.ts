import { object, string } from 'yup';

import { INVALID_PHONE_NUMBER_MESSAGE, normalizePhoneNumber } from '@/src/shared/lib/phone-number';

const SHORT_CODE_PATTERN = /^\d{5,6}$/;

export const blockFormSchema = object({
  remote: string()
    .transform((text: string) => normalizePhoneNumber(text) ?? text.trim())
    .required(INVALID_PHONE_NUMBER_MESSAGE)
    .test(
      'phone-number-or-short-code',
      INVALID_PHONE_NUMBER_MESSAGE,
      (text = '') => SHORT_CODE_PATTERN.test(text) || normalizePhoneNumber(text) !== null,
    ),
});
