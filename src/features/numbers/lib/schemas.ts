import { array, object, string, type InferType } from 'yup';

import { targetSchema } from '@/src/features/receptionist/lib/targets';
import { createNameSchema } from '@/src/shared/lib/field-schemas';
import { phoneNumberSchema } from '@/src/shared/lib/phone-number';

export const numberSchema = object({
  label: createNameSchema('Enter a label'),
  route: targetSchema,
  assignedMemberIds: array(string().required()).required(),
});

export const portSchema = object({
  e164: phoneNumberSchema,
  carrier: createNameSchema('Enter your current carrier'),
  accountNumber: createNameSchema('Enter your account number'),
  pin: createNameSchema('Enter your transfer PIN'),
  holderName: createNameSchema('Enter the account holder’s name'),
});

export type NumberValues = InferType<typeof numberSchema>;
