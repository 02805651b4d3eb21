import { array, object, type InferType } from 'yup';

import { ApiError } from '@/src/api/errors';
import { createNameSchema, optionalNameSchema } from '@/src/shared/lib/field-schemas';
import { phoneNumberSchema } from '@/src/shared/lib/phone-number';

export const MAX_PHONE_COUNT = 10;

export const contactSchema = object({
  name: createNameSchema('Enter a name'),
  company: optionalNameSchema,
  // `useFieldArray` needs an object for each row.
  phones: array(object({ number: phoneNumberSchema })).required(),
});

export type ContactValues = InferType<typeof contactSchema>;

/** Renames the server's field path "phones.0" to the form's "phones.0.number". */
export function mapPhoneErrors(error: Error): Error {
  if (!(error instanceof ApiError)) return error;
  const details = error.details.map((detail) => ({
    ...detail,
    attr: detail.attr?.replace(/^phones\.\d+$/, '$&.number') ?? null,
  }));
  return new ApiError(error.status, details as ApiError['details']);
}
