import { object, string } from 'yup';

import { describeTextLength, measureText } from '@/src/features/conversation/lib/text-length';
import { createNameSchema } from '@/src/shared/lib/field-schemas';

import { findInvalidPlaceholder } from './placeholders';

function getBodyError(body: string): string | null {
  const textLength = measureText(body);
  if (textLength.isTooLong) return describeTextLength(textLength);
  const placeholder = findInvalidPlaceholder(body);
  return placeholder
    ? `We can’t fill in “${placeholder}”. Remove it, or replace it using a button below.`
    : null;
}

export const replySchema = object({
  title: createNameSchema('Enter a title'),
  body: string()
    .trim()
    .required('Enter a message')
    .test((body, context) => {
      const message = getBodyError(body);
      // yup interpolates "${...}" in a string message, and this one quotes the user's text.
      return message === null || context.createError({ message: () => message });
    }),
});
