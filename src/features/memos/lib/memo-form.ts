import { object, string, type InferType } from 'yup';

import { optionalNameSchema } from '@/src/shared/lib/field-schemas';

const MAX_LENGTH = 2000;
const COUNTER_THRESHOLD = 1800;

/** Counts Unicode code points, as the server does. */
function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export const memoSchema = object({
  text: string()
    .trim()
    .required('Enter a memo')
    .test(
      'max',
      ({ value }) => `Too long: ${describeLength(value)}`,
      (text) => countCharacters(text) <= MAX_LENGTH,
    ),
  contactName: optionalNameSchema,
});

export type MemoValues = InferType<typeof memoSchema>;

function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** Returns the counter's text, or undefined while `text` is far from the limit. */
export function describeLength(text: string): string | undefined {
  const count = countCharacters(text);
  if (count < COUNTER_THRESHOLD) return undefined;
  return `${formatCount(count)} of ${formatCount(MAX_LENGTH)} characters`;
}
