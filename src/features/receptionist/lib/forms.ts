import { array, boolean, number, object, string } from 'yup';

import { textBodySchema } from '@/src/features/conversation/lib/text-body';
import { createNameSchema } from '@/src/shared/lib/field-schemas';

import { keyTargetSchema, targetSchema } from './targets';

export const TIMEOUT_SEC_RANGE = { min: 3, max: 15 };
export const RING_SEC_RANGE = { min: 10, max: 60, step: 5 };
/** In keypad order. */
export const MENU_KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'] as const;

const nameSchema = createNameSchema('Enter a name');
const idsSchema = array(string().required()).required();

export const menuSchema = object({
  name: nameSchema,
  greetingId: string().nullable().defined(),
  options: array(
    object({ key: string().oneOf(MENU_KEYS).required(), target: keyTargetSchema }),
  ).required(),
  timeoutSec: number().required(),
  timeoutAction: targetSchema,
  allowExtensionDial: boolean().required(),
  numberIds: idsSchema,
});

export const keyTextSchema = object({ body: textBodySchema });

export const ringGroupSchema = object({
  name: nameSchema,
  memberIds: idsSchema.min(1, 'Choose at least one person'),
  ringSec: number().required(),
  noAnswerTarget: targetSchema,
});
