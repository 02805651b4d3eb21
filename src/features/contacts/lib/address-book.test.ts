import { filterEntries, getEntrySection, sortEntries } from './address-book';

const buildEntry = (name, overrides = {}) => ({
  id: name,
  name,
  company: '',
  phones: [],
  ...overrides,
});

test.each(['EMILE', 'tile émile', '(514) 555', '+1 514 555 0133'])('%s finds an entry', (query) => {
  const entry = buildEntry('Émile', { company: 'Tile Co', phones: ['514.555.0133'] });

  expect(filterEntries([buildEntry('Dana'), entry], query)).toEqual([entry]);
});

test('sections are alphabetical and contiguous', () => {
  const entries = ['Zoe', '王伟', 'Émile', '', 'ed', '24 Hour Locks'].map((name) =>
    buildEntry(name),
  );

  expect(sortEntries(entries).map(getEntrySection).join('')).toBe('###EEZ');
});
