import { getGreetingName } from './greeting-name';

test.each([
  ['Dana Whitfield', 'Dana'],
  ['Dana', 'Dana'],
  ['José Álvarez', 'José'],
  ['Dr. Ana Kowalski', 'Ana'],
  ['Dr. Kowalski', 'Dr. Kowalski'],
  ['Mr. and Mrs. Hale', 'Mr. and Mrs. Hale'],
  ['Kowalski, Ana', 'Ana'],
  ['Ana Kowalski, DDS', 'Ana'],
  ['Dana (dental office)', 'Dana'],
  ['⭐ Gus Hale', 'Gus'],
  ['J. Hale', null],
  ['Lakeside Café', null],
  ['Acme, Inc.', null],
  ['Unit 4B', null],
  ['🙏', null],
])('addresses %j as %j', (name, expectedName) => {
  expect(getGreetingName(name)).toBe(expectedName);
});

test('a contact whose name is its company has no greeting name', () => {
  expect(getGreetingName('Blue Heron', 'blue heron')).toBeNull();
});
