import { describeTextLength, measureText } from './text-length';

test.each([
  [[['a', 160]], 1, true],
  [[['a', 161]], 2, true],
  [
    [
      ['a', 159],
      ['€', 1],
    ],
    2,
    true,
  ],
  [
    [
      ['a', 152],
      ['€', 1],
      ['a', 152],
    ],
    3,
    true,
  ],
  [
    [
      ['a', 69],
      ['’', 1],
    ],
    1,
    true,
  ],
  [
    [
      ['a', 70],
      ['’', 1],
    ],
    2,
    true,
  ],
  [
    [
      ['a', 66],
      ['🔧', 1],
      ['a', 66],
    ],
    3,
    true,
  ],
  [[['a', 1600]], 11, true],
  [[['a', 1601]], 11, false],
  [[['🔧', 800]], 25, true],
  [[['🔧', 801]], 25, false],
])('%j has %i segments, and within the limit is %s', (repeats, segmentCount, isWithinLimit) => {
  const length = measureText(repeats.map(([text, count]) => text.repeat(count)).join(''));

  expect([length.segmentCount, length.remainingLength >= 0]).toEqual([segmentCount, isWithinLimit]);
});

test.each([
  [0, null],
  [160, null],
  [161, '2 texts · 1,439 left'],
  [1601, 'Too long to send. Remove 1 character.'],
])('%i characters are described as %j', (count, expected) => {
  expect(describeTextLength(measureText('a'.repeat(count)))).toBe(expected);
});
