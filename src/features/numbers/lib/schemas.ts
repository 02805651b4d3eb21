import { array, object, string, type InferType } from 'yup';

import { targetSchema } from '@/src/features/receptionist/lib/targets';
import { createNameSchema } from '@/src/shared/lib/field-schemas';

export const numberSchema = object({
  label: createNameSchema('Enter a label'),
  route: targetSchema,
  assignedMemberIds: array(string().required()).required(),
});

export type NumberValues = InferType<typeof numberSchema>;
