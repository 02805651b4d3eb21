import { formatWait } from './wait';

test.each([
  [-2, 'Just now'],
  [0.9, 'Just now'],
  [59, 'Waiting 59 min'],
  [60, 'Waiting 1 hr'],
  [1439, 'Waiting 23 hr'],
  [1440, 'Waiting 1 day'],
  [4400, 'Waiting 3 days'],
])('a wait of %d minutes reads "%s"', (minuteCount, expectedText) => {
  expect(formatWait(0, minuteCount * 60_000)).toBe(expectedText);
});
