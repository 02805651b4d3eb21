import { string } from 'yup';

import { MAX_TEXT_LENGTH } from './text-length';

export const optionalTextBodySchema = string()
  .trim()
  .defined()
  .max(
    MAX_TEXT_LENGTH,
    `Shorten this to ${MAX_TEXT_LENGTH.toLocaleString('en-US')} characters or fewer.`,
  );

export const textBodySchema = optionalTextBodySchema.required('Write a text.');
