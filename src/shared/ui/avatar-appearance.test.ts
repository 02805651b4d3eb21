import { extractInitials } from './avatar-appearance';

test.each([
  ['Dana Whitfield', 'DW'],
  ['  mary jane  watson ', 'MW'],
  ['Theo', 'T'],
  ['🎉 Lakeside Café 🎉', 'LC'],
  ['E\u0301lodie (Front desk)', 'ÉD'],
  ['(415) 555-0132', ''],
  ['🙂', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(extractInitials(name)).toBe(expected);
});
