import { describeTextLength, measureText } from './text-length';

const buildLetters = (count) => 'a'.repeat(count);

test.each([
  ['160 GSM characters', 1, buildLetters(160)],
  ['161 GSM characters', 2, buildLetters(161)],
  ['159 GSM characters and an extended one', 2, `${buildLetters(159)}€`],
  ['an extended character on a boundary', 3, `${buildLetters(152)}€${buildLetters(152)}`],
  ['70 UCS-2 characters', 1, `${buildLetters(69)}’`],
  ['71 UCS-2 characters', 2, `${buildLetters(70)}’`],
  ['a surrogate pair on a boundary', 3, `${buildLetters(66)}🔧${buildLetters(66)}`],
])('a text with %s has %i segments', (_, expectedCount, text) => {
  expect(measureText(text).segmentCount).toBe(expectedCount);
});

test.each([
  ['a', 1600],
  ['🔧', 800],
])('a text holds %j at most %i times', (character, maxCount) => {
  expect(measureText(character.repeat(maxCount)).isTooLong).toBe(false);
  expect(measureText(character.repeat(maxCount + 1)).isTooLong).toBe(true);
});

test.each([
  [0, null],
  [160, null],
  [161, '2 texts · 1,439 left'],
  [1601, 'Too long by 1 character'],
])('%i characters are described as %j', (count, expected) => {
  expect(describeTextLength(measureText(buildLetters(count)))).toBe(expected);
});
