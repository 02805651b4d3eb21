import fc from 'fast-check';

import { formatDuration } from './duration';

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [252, '4:12'],
  [3852, '1:04:12'],
  [-1, '0:00'],
  [NaN, '0:00'],
])('formats %s seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test('a formatted duration parses back to the same seconds', () => {
  fc.assert(
    fc.property(fc.nat(100_000), (durationSec) => {
      const parts = formatDuration(durationSec).split(':').map(Number);
      expect(parts.reduce((total, part) => total * 60 + part)).toBe(durationSec);
    }),
    { seed: 1 },
  );
});
