import { formatPrice } from './price';

test.each([
  [499, 'USD', '$4.99'],
  [650, 'CAD', 'CA$6.50'],
  [700, 'JPY', '¥700'],
])('formats %i minor units of %s as %s', (monthlyPrice, currency, expected) => {
  expect(formatPrice({ monthlyPrice, currency })).toBe(expected);
});
