import { rawTimeZones } from '@vvo/tzdb';
import fc from 'fast-check';

import { formatSendTime, isInQuietHours, listPresets } from './send-time';

const NEW_YORK = 'America/New_York';
const PARAMETERS = { seed: 4, numRuns: 300 };

const timeZones = fc.constantFrom(...rawTimeZones.map(({ name }) => name));
const createInstants = (min, max) =>
  fc.date({ min: new Date(min), max: new Date(max), noInvalidDate: true });
// The last two ranges surround the North American and European clock changes.
const instants = fc.oneof(
  createInstants('2027-01-01', '2029-01-01'),
  createInstants('2027-03-11', '2027-03-30'),
  createInstants('2027-10-28', '2027-11-09'),
);

/** An oracle that does not use @date-fns/tz. Formats as "08:00". */
function getLocalTime(date, timeZone) {
  return date.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
}

function listPresetTimes(now) {
  return listPresets(new Date(now), NEW_YORK).map(({ label, sendAt }) => [
    label,
    sendAt.toISOString(),
  ]);
}

test('quiet hours are 21:00 to 08:00 local time', () => {
  fc.assert(
    fc.property(instants, timeZones, (date, timeZone) => {
      const time = getLocalTime(date, timeZone);
      expect(isInQuietHours(date, timeZone)).toBe(time >= '21:00' || time < '08:00');
    }),
    PARAMETERS,
  );
});

test('presets are in the future, strictly ascending and outside quiet hours', () => {
  fc.assert(
    fc.property(instants, timeZones, (now, timeZone) => {
      let previousDate = now;
      for (const { sendAt } of listPresets(now, timeZone)) {
        expect(+sendAt).toBeGreaterThan(+previousDate);
        expect(getLocalTime(sendAt, timeZone)).toMatch(/^(0[89]|1\d|20):/);
        previousDate = sendAt;
      }
    }),
    PARAMETERS,
  );
});

test('"Tomorrow morning" is 8:00 AM on the next local day', () => {
  fc.assert(
    fc.property(instants, timeZones, (now, timeZone) => {
      const { sendAt } = listPresets(now, timeZone).find(
        ({ label }) => label === 'Tomorrow morning',
      );
      expect(getLocalTime(sendAt, timeZone)).toBe('08:00');
      expect(formatSendTime(sendAt, now, timeZone)).toMatch(/^Tomorrow, 8:00 AM/);
    }),
    PARAMETERS,
  );
});

test('presets follow a clock change over the weekend', () => {
  expect(listPresetTimes('2027-03-12T15:02:00Z')).toEqual([
    ['In an hour', '2027-03-12T16:00:00.000Z'],
    ['Tomorrow morning', '2027-03-13T13:00:00.000Z'],
    ['Monday morning', '2027-03-15T12:00:00.000Z'],
  ]);
});

test('after midnight, the first preset is the same morning', () => {
  expect(listPresetTimes('2027-03-14T06:30:00Z')[0]).toEqual([
    'This morning',
    '2027-03-14T12:00:00.000Z',
  ]);
});

test.each([
  ['2027-11-07T05:30:00Z', 'Tomorrow, 1:30 AM EDT'],
  ['2027-11-07T06:30:00Z', 'Tomorrow, 1:30 AM EST'],
])('the repeated local time at %s reads "%s"', (sendAt, expected) => {
  expect(formatSendTime(sendAt, '2027-11-06T16:00:00Z', NEW_YORK)).toBe(expected);
});

test('a time in the phone’s own zone has no abbreviation', () => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  expect(formatSendTime(new Date(2027, 0, 20, 9), new Date(2027, 0, 10), timeZone)).toBe(
    'Wed, Jan 20, 9:00 AM',
  );
});
