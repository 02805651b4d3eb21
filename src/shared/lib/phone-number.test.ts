import fc from 'fast-check';

import {
  formatPartialPhoneNumber,
  formatPhoneNumber,
  isEmergencyNumber,
  normalizePhoneNumber,
  phoneNumberSchema,
} from './phone-number';

test.each([
  ['(202) 555-0143', '+12025550143'],
  ['1-202-555-0143', '+12025550143'],
  ['202.555.0143', '+12025550143'],
  [' +1 202 555 0143\n', '+12025550143'],
  ['tel:+12025550143', '+12025550143'],
  ['\u202d202-555-0143\u202c', '+12025550143'],
  ['202\u2013555\u20130143', '+12025550143'],
  ['+44 20 7946 0958', '+442079460958'],
  ['555-0143', null],
  ['202 555 0abc', null],
  ['202 555 0143 x12', null],
  ['(123) 555-0143', null],
  ['20255501431', null],
  ['', null],
])('normalizes %j to %j', (input, expected) => {
  expect(normalizePhoneNumber(input)).toBe(expected);
});

test('ignores separators at any position', () => {
  const separator = fc.constantFrom('', ' ', '\u00a0', '-', '\u2011', '\u2212', '(', '\u200e');
  const separatorLists = fc.array(separator, { minLength: 10, maxLength: 10 });

  fc.assert(
    fc.property(separatorLists, (separators) => {
      const input = [...'2025550143'].map((digit, index) => separators[index] + digit).join('');
      expect(normalizePhoneNumber(input)).toBe('+12025550143');
    }),
    { seed: 1 },
  );
});

test.each([
  ['+12025550143', '(202) 555-0143'],
  ['+442079460958', '+44 20 7946 0958'],
  ['55501', '55501'],
  ['PIPESUPPLY', 'PIPESUPPLY'],
])('formats %s as %s', (input, expected) => {
  expect(formatPhoneNumber(input)).toBe(expected);
});

test.each([
  ['41555501', '(415) 555-01'],
  ['911', '911'],
  ['*6741', '*6741'],
])('formats the partial number %s as %s', (input, expected) => {
  expect(formatPartialPhoneNumber(input)).toBe(expected);
});

test.each([
  ['911', true],
  ['9-1-1', true],
  ['933', true],
  ['988', true],
  ['9115550143', false],
])('isEmergencyNumber(%s) is %s', (input, expected) => {
  expect(isEmergencyNumber(input)).toBe(expected);
});

test('the form rule yields E.164', () => {
  expect(phoneNumberSchema.validateSync('(202) 555-0143')).toBe('+12025550143');
});

test.each(['', '555-0143'])('the form rule rejects %j', (input) => {
  expect(() => phoneNumberSchema.validateSync(input)).toThrow('Enter a valid phone number');
});
