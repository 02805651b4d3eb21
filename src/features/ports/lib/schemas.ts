import { object, type InferType } from 'yup';

import { createNameSchema, optionalNameSchema } from '@/src/shared/lib/field-schemas';
import { phoneNumberSchema } from '@/src/shared/lib/phone-number';

export const portSchema = object({
  e164: phoneNumberSchema,
  carrier: createNameSchema('Enter your current carrier'),
  accountNumber: createNameSchema('Enter your account number'),
  pin: createNameSchema('Enter your transfer PIN'),
  holderName: createNameSchema('Enter the account holder’s name'),
});

/** An empty `pin` keeps the stored one. */
export const resubmissionSchema = portSchema.shape({ pin: optionalNameSchema });

export type PortValues = InferType<typeof portSchema>;
