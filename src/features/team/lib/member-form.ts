import { array, object, string, type InferType } from 'yup';

import { createNameSchema, emailSchema } from '@/src/shared/lib/field-schemas';

const INVALID_EXTENSION_MESSAGE = 'Enter 3 or 4 digits';

export const memberSchema = object({
  displayName: createNameSchema('Enter a name'),
  email: emailSchema,
  extension: string()
    .trim()
    .required(INVALID_EXTENSION_MESSAGE)
    .matches(/^\d{3,4}$/, INVALID_EXTENSION_MESSAGE),
  numberIds: array(string().required()).required(),
});

export type MemberValues = InferType<typeof memberSchema>;
