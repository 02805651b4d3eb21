import { object, string, type InferType } from 'yup';

import { createNameSchema } from '@/src/shared/lib/field-schemas';

export const ownNameSchema = createNameSchema('Enter your name');

export const businessSchema = object({
  name: createNameSchema('Enter your business name'),
  timeZone: string().required('Choose a time zone'),
});

export type BusinessValues = InferType<typeof businessSchema>;
