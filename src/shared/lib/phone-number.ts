import { AsYouType, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { string } from 'yup';

export const DEFAULT_REGION = 'US';
const DEFAULT_CALLING_CODE = '1';
const EMERGENCY_NUMBERS = ['911', '933', '988'];

/** Whitespace, brackets, dots, every dash, the minus sign and invisible formatting characters. */
const SEPARATOR_PATTERN = /[\s()[\].\p{Pd}\u2212\p{Cf}]/gu;

export const INVALID_PHONE_NUMBER_MESSAGE = 'Enter a valid phone number';

/** Removes separators and a `tel:` prefix. Letters remain, so that validation rejects them. */
export function stripPhoneFormatting(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').replace(/^tel:/i, '');
}

/** Returns `text` in E.164 format, or null if it is not a valid phone number. */
export function normalizePhoneNumber(text: string): string | null {
  const digits = stripPhoneFormatting(text);
  if (!/^\+?\d+$/.test(digits)) return null;
  const phoneNumber = parsePhoneNumberFromString(digits, DEFAULT_REGION);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number for display. Short codes and sender names are returned unchanged. */
export function formatPhoneNumber(e164: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164, { extract: false });
  if (!phoneNumber) return e164;
  return phoneNumber.countryCallingCode === DEFAULT_CALLING_CODE
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** Formats a number that is still being typed. Input containing `*` or `#` is unchanged. */
export function formatPartialPhoneNumber(digits: string): string {
  return /^\+?\d{4,}$/.test(digits) ? new AsYouType(DEFAULT_REGION).input(digits) : digits;
}

export function isEmergencyNumber(text: string): boolean {
  return EMERGENCY_NUMBERS.includes(stripPhoneFormatting(text));
}

/** A required form field whose submitted value is in E.164 format. */
export const phoneNumberSchema = string()
  .transform((text: string) => normalizePhoneNumber(text) ?? text)
  .required(INVALID_PHONE_NUMBER_MESSAGE)
  .test(
    'phone-number',
    INVALID_PHONE_NUMBER_MESSAGE,
    (text = '') => normalizePhoneNumber(text) !== null,
  );
