import { createSearchMatcher } from './search-text';

const contact = { name: 'Dana O’Neil', company: 'Lakeside Café', phones: ['+14155550118'] };

test.each(['', 'DANA', 'cafe dan', "o'neil", '(415) 555', '0118', 'tel:+1-415'])(
  '"%s" matches',
  (query) => {
    expect(createSearchMatcher(query)(contact)).toBe(true);
  },
);

test.each(['dana smith', 'suite 415', '0119', '%'])('"%s" does not match', (query) => {
  expect(createSearchMatcher(query)(contact)).toBe(false);
});
