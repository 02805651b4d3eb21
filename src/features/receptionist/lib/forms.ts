import { array, boolean, number, object, string } from 'yup';

import { targetSchema } from './targets';

export const NAME_MAX_LENGTH = 60;
export const TIMEOUT_SEC_RANGE = { min: 3, max: 15 };
export const RING_SEC_RANGE = { min: 10, max: 60, step: 5 };
/** In keypad order. */
export const MENU_KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'] as const;

const nameSchema = string()
  .trim()
  .required('Enter a name')
  .max(NAME_MAX_LENGTH, `Use ${NAME_MAX_LENGTH} characters or fewer`);
const idsSchema = array(string().required()).required();

export const menuSchema = object({
  name: nameSchema,
  greetingId: string().nullable().defined(),
  options: array(
    object({ key: string().oneOf(MENU_KEYS).required(), target: targetSchema }),
  ).required(),
  timeoutSec: number().required(),
  timeoutAction: targetSchema,
  allowExtensionDial: boolean().required(),
  numberIds: idsSchema,
});

export const ringGroupSchema = object({
  name: nameSchema,
  memberIds: idsSchema.min(1, 'Choose at least one person'),
  ringSec: number().required(),
  noAnswerTarget: targetSchema,
});

/** Adds or removes `id`. The result follows the order of `rows`, so undoing a toggle is no edit. */
export function toggleId(selectedIds: string[], id: string, rows: { id: string }[]): string[] {
  return rows
    .map((row) => row.id)
    .filter((rowId) => selectedIds.includes(rowId) !== (rowId === id));
}
