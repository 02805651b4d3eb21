import { string, type StringSchema } from 'yup';

const NAME_MAX_LENGTH = 60;
const INVALID_EMAIL_MESSAGE = 'Enter a valid email address';
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export const optionalNameSchema = string()
  .trim()
  .defined()
  .max(NAME_MAX_LENGTH, `Use ${NAME_MAX_LENGTH} characters or fewer`);

export function createNameSchema(requiredMessage: string): StringSchema<string> {
  return optionalNameSchema.required(requiredMessage);
}

/** Accepts an address as people type or paste it, and yields it in lower case. */
export const emailSchema = string()
  .transform((text: string) =>
    text
      .replace(INVISIBLE_CHARACTERS, '')
      .trim()
      .toLowerCase()
      .replace(/^mailto:/, ''),
  )
  .required('Enter an email address')
  .email(INVALID_EMAIL_MESSAGE)
  // `email` accepts a domain without a dot.
  .matches(/@.+\..+/, { message: INVALID_EMAIL_MESSAGE, excludeEmptyString: true });
