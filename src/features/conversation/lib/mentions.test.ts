import fc from 'fast-check';

import { completeMention, listMentionedIds, splitMentions, suggestMembers } from './mentions';

const members = [
  { id: 'theo', displayName: 'Theo Brooks' },
  { id: 'jose', displayName: 'José O’Neil' },
  { id: 'sam-lee', displayName: 'Sam Lee' },
  { id: 'sam-ortiz', displayName: 'Sam Ortiz' },
];

test.each([
  ['@Theo can you take it?', ['theo']],
  ['Ask (@theo), then @THEO again', ['theo']],
  ["@jose o'neil", ['jose']],
  ['@Theo’s van', ['theo']],
  ['@Sam Ortiz', ['sam-ortiz']],
  ['@Sam', ['sam-lee', 'sam-ortiz']],
  ['@Theodore', []],
  ['@The', []],
  ['Theo', []],
  ['billing@theo.example', []],
])('%j mentions %j', (body, expectedIds) => {
  expect(listMentionedIds(body, members)).toEqual(expectedIds);
});

test.each([
  ['Ask @', ['theo', 'jose', 'sam-lee', 'sam-ortiz']],
  ['@or', ['sam-ortiz']],
  ['@Theo ', []],
  ['billing@th', []],
])('%j suggests %j', (text, expectedIds) => {
  expect(suggestMembers(text, members).map(({ id }) => id)).toEqual(expectedIds);
});

test.each(members)('a completed mention of $displayName mentions nobody else', (member) => {
  expect(listMentionedIds(completeMention('Ask @', member, members), members)).toEqual([member.id]);
});

test('the spans of a note join to its body', () => {
  const word = fc.constantFrom('@', 'Theo', 'Sam', ' ', 'Lee', 'jose', '\n', '🙏', 'é');
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const spans = splitMentions(words.join(''), members);
      expect(spans.map(({ text }) => text).join('')).toBe(words.join(''));
    }),
    { seed: 1 },
  );
});
