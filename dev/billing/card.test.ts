import { cardSchema, getCardOutcome } from './card';

const validCard = { cardNumber: '4242 4242 4242 4242', expiry: '12/99', cvc: '123' };

test.each([
  ['4242424242424242', 'approve'],
  ['4000-0000-0000-0002', 'decline'],
  ['5555 5555 5555 4444', null],
])('the outcome of card %s is %s', (cardNumber, expected) => {
  expect(getCardOutcome(cardNumber)).toBe(expected);
});

test.each(['12/99', '1299', '1 / 2099'])('accepts the expiry %s', (expiry) => {
  expect(cardSchema.isValidSync({ ...validCard, expiry })).toBe(true);
});

test.each([
  [{ expiry: '13/99' }, 'Enter it as MM/YY'],
  [{ expiry: '01/20' }, 'This card has expired'],
  [{ cvc: '12' }, 'Enter 3 or 4 digits'],
])('rejects %j', (overrides, expected) => {
  expect(() => cardSchema.validateSync({ ...validCard, ...overrides })).toThrow(expected);
});
