import { object, string } from 'yup';

export type CardOutcome = 'approve' | 'decline' | 'pending';

export const TEST_CARD_NUMBERS: Record<CardOutcome, string> = {
  approve: '4242 4242 4242 4242',
  decline: '4000 0000 0000 0002',
  pending: '4000 0000 0000 0077',
};

const EXPIRY_PATTERN = /^(0?[1-9]|1[0-2])\s*[/-]?\s*(?:20)?(\d{2})$/;

/** Returns null for any number other than a test card's, so that no real card is accepted. */
export function getCardOutcome(cardNumber: string): CardOutcome | null {
  const removeSeparators = (text: string): string => text.replace(/[\s-]/g, '');
  const outcomes: CardOutcome[] = ['approve', 'decline', 'pending'];
  const digits = removeSeparators(cardNumber);
  return (
    outcomes.find((outcome) => removeSeparators(TEST_CARD_NUMBERS[outcome]) === digits) ?? null
  );
}

function isExpired(expiry: string): boolean {
  const match = EXPIRY_PATTERN.exec(expiry);
  // Date months are zero-based, so this is the first day after the expiry month.
  return match !== null && new Date(2000 + Number(match[2]), Number(match[1])) <= new Date();
}

export const cardSchema = object({
  cardNumber: string()
    .defined()
    .test('test-card', 'Use one of the test cards', (text) => getCardOutcome(text) !== null),
  expiry: string()
    .defined()
    .trim()
    .matches(EXPIRY_PATTERN, 'Enter it as MM/YY')
    .test('not-expired', 'This card has expired', (text) => !isExpired(text)),
  cvc: string()
    .defined()
    .trim()
    .matches(/^\d{3,4}$/, 'Enter 3 or 4 digits'),
});
