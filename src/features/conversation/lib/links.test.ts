import fc from 'fast-check';

import { splitIntoSpans } from './links';

test.each([
  ['See https://harbor.example/i/2041.', ['https://harbor.example/i/2041']],
  ['Book at example.com', ['https://example.com']],
  ['Write to maya@example.com', ['mailto:maya@example.com']],
  ['Call (202) 555-0143 first', ['+12025550143']],
  ['https://harbor.example/?phone=2025550143', ['https://harbor.example/?phone=2025550143']],
  ['javascript:alert(1) file:///notes deskbell://settings ftp://harbor.example', []],
  ['Invoice 2041 is $120.50', []],
])('%j links to %j', (body, expectedTargets) => {
  expect(splitIntoSpans(body).flatMap(({ link }) => link?.target ?? [])).toEqual(expectedTargets);
});

test('spans concatenate to the body', () => {
  const word = fc.oneof(fc.constantFrom('example.com', '202-555-0143', ' ', '🔧'), fc.string());
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const body = words.join('');
      expect(
        splitIntoSpans(body)
          .map(({ text }) => text)
          .join(''),
      ).toBe(body);
    }),
    { seed: 1 },
  );
});
