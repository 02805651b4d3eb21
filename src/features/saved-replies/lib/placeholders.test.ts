import fc from 'fast-check';

import {
  fillTemplate,
  findInvalidPlaceholder,
  insertPlaceholder,
  PLACEHOLDERS,
} from './placeholders';
import { STARTER_REPLIES } from './starter-replies';

const VALUES = { firstName: 'Dana', senderName: 'Maya', businessName: 'Harbor Plumbing' };
const UNNAMED_VALUES = { ...VALUES, firstName: null };

test.each(['{first name}', '{First Name}', '{ first  name }', '{first_name}', '{{firstName}}'])(
  'accepts and fills %s',
  (placeholder) => {
    expect(findInvalidPlaceholder(`Hi ${placeholder}!`)).toBeUndefined();
    expect(fillTemplate(`Hi ${placeholder}!`, VALUES)).toBe('Hi Dana!');
  },
);

test.each([
  ['Hi {first name}, thanks', 'Hi, thanks'],
  ['Thanks, {first name}!', 'Thanks!'],
  ['{first name}, your part is in', 'Your part is in'],
  ['Thanks, {first name}, see you at 2', 'Thanks, see you at 2'],
  ['Good news. {First name}, it’s ready', 'Good news. It’s ready'],
  ['Hi {first name}\nWe open at 8', 'Hi\nWe open at 8'],
  ['{first name} - {my name} here', 'Maya here'],
  ['{first name}, iPhones are in', 'iPhones are in'],
  ['Dear {first name}, welcome', 'Hello, welcome'],
  ['We have {first name}’s order', 'We have your order'],
  ['Hi {first name}! Bye, {first name}.', 'Hi! Bye.'],
])('fills %j without a name as %j', (template, expectedText) => {
  expect(fillTemplate(template, UNNAMED_VALUES)).toBe(expectedText);
});

test.each([
  ['Hi {frist name}, thanks', '{frist name}'],
  ['Hi {first name, this is {my name}', '{first name'],
  ['Hi first name}, thanks', 'first name}'],
  ['Hi [First name], thanks', '[First name]'],
  ['Call (415) 555-0132 [ext. 2]', undefined],
])('finds the invalid placeholder of %j: %j', (template, expectedText) => {
  expect(findInvalidPlaceholder(template)).toBe(expectedText);
});

test.each(STARTER_REPLIES)('starter reply "$title" has only valid placeholders', ({ body }) => {
  expect(findInvalidPlaceholder(body)).toBeUndefined();
});

test.each([
  ['Hi , thanks', 3, 3, 'Hi {my name}, thanks'],
  ['Hi', 2, 2, 'Hi {my name}'],
  ['Hi Maya!', 3, 7, 'Hi {my name}!'],
])('inserts into %j from index %i to %i', (template, start, end, expectedText) => {
  expect(insertPlaceholder(template, '{my name}', { start, end })).toEqual({
    text: expectedText,
    cursorIndex: 12,
  });
});

test('inserts any value literally', () => {
  const unit = fc.constantFrom(
    ...Object.values(PLACEHOLDERS),
    '$&',
    '$1',
    '$`',
    '{',
    '}',
    ' ,',
    'é',
  );
  const value = fc.string({ unit, minLength: 1 });
  fc.assert(
    fc.property(value, value, value, (firstName, senderName, businessName) => {
      const values = { firstName, senderName, businessName };

      const text = fillTemplate('Hi {first name}, {my name} at {business name}.', values);

      expect(text).toBe(`Hi ${firstName}, ${senderName} at ${businessName}.`);
    }),
    { seed: 1 },
  );
});

test('an omitted name leaves no placeholder, double space or stray punctuation', () => {
  const sentence = fc
    .tuple(
      fc.constantFrom('', 'Hi ', 'Thanks, ', '{my name} here, '),
      fc.constantFrom('.', '!', ', your part is in.', ', can we call?'),
    )
    .map(([before, after]) => `${before}{first name}${after}`);
  fc.assert(
    fc.property(fc.array(sentence, { maxLength: 4 }), (sentences) => {
      const text = fillTemplate(sentences.join(' '), UNNAMED_VALUES);

      expect(text).not.toMatch(/[{}]| {2}|(^|[ ,])[,.!?]|(^|[.!?] )[a-z]/);
    }),
    { seed: 1 },
  );
});
