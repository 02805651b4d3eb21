import { object, string } from 'yup';

export const CONFIRMATION_WORD = 'DELETE';

export const confirmationSchema = object({
  confirmation: string()
    .trim()
    .uppercase()
    .defined()
    .oneOf<string>([CONFIRMATION_WORD], `Enter the word ${CONFIRMATION_WORD}`),
});
