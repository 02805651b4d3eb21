import fc from 'fast-check';

import { buildSnippet, splitAtMatches } from './highlight';

const listMatches = (text, query) =>
  splitAtMatches(text, query)
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);

const anyText = fc.string({ unit: 'binary' });
const nonMatchingText = fc.string({
  unit: fc.constantFrom('x', 'ÿ', ' ', '\n', '🚰', 'ß'),
  size: 'large',
});
const cafeSpelling = fc.mixedCase(fc.constantFrom('cafe', 'café', 'cafe\u0301', 'çafè'));

test.each([
  ['Lakeside Café', 'CAFE', ['Café']],
  ['Lakeside Cafe', 'café', ['Cafe']],
  ['Hauptstraße 4', 'strasse', ['straße']],
  ['We’ll be there', "we'll", ['We’ll']],
  ['The heater is leaking', 'leak  heat', ['heat', 'leak']],
  ['It costs $5 (cash)', '(cash', ['(cash']],
  ['(202) 555-0143', '2025550', ['202) 555-0']],
  ['(202) 555-0143', '+1 202.555.0143', ['202) 555-0143']],
  ['+44 20 7946 0143', '+4420', ['+44 20']],
  ['Dana', '   ', []],
])('in %j, the query %j highlights %j', (text, query, expectedMatches) => {
  expect(listMatches(text, query)).toEqual(expectedMatches);
});

test('the segments always join to the original text', () => {
  fc.assert(
    fc.property(anyText, anyText, (text, query) => {
      const segments = splitAtMatches(text, query);

      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});

test('a word is highlighted exactly, in any case and with any accents', () => {
  fc.assert(
    fc.property(
      nonMatchingText,
      cafeSpelling,
      nonMatchingText,
      cafeSpelling,
      (prefix, word, suffix, query) => {
        expect(listMatches(prefix + word + suffix, query)).toEqual([word]);
      },
    ),
    { seed: 1 },
  );
});

test('a snippet has its first match near its start and splits no surrogate pair', () => {
  fc.assert(
    fc.property(nonMatchingText, nonMatchingText, (prefix, suffix) => {
      const snippet = buildSnippet(`${prefix}valve${suffix}`, 'valve');

      expect(snippet).toMatch(/^.{0,25}valve/u);
      expect(snippet).not.toMatch(/\p{Cs}/u);
    }),
    { seed: 1 },
  );
});

test('a snippet starts at a word', () => {
  const body = 'Good morning, the plumber who came yesterday left the valve open';

  expect(buildSnippet(body, 'valve')).toBe('…came yesterday left the valve open');
});
