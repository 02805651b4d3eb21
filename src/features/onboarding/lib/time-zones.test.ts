import { getCalendars } from 'expo-localization';

import { getDeviceTimeZone, searchTimeZones } from './time-zones';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test.each([
  ['san fran', 'America/Los_Angeles'],
  [' Seattle ', 'America/Los_Angeles'],
  ['EST', 'America/New_York'],
  ['america/new_york', 'America/New_York'],
  ['detroit', 'America/New_York'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['St. John’s', 'America/St_Johns'],
  ['pacific time', 'America/Los_Angeles'],
])('"%s" finds %s first', (query, expectedName) => {
  expect(searchTimeZones(query)[0].name).toBe(expectedName);
});

test.each([
  ['America/Phoenix', 'America/Phoenix'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  [null, ''],
])('a phone in %s defaults to "%s"', (timeZone, expectedName) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(getDeviceTimeZone()).toBe(expectedName);
});
