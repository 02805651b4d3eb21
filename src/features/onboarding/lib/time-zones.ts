import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { getCalendars } from 'expo-localization';

import { normalizeSearchText } from '@/src/shared/lib/search-text';

export interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  title: string;
  subtitle: string;
}

/** Their zones are listed first, in this order. */
const PRIMARY_COUNTRY_CODES = ['US', 'CA'];

/** Large cities that are missing from `mainCities`, which holds only four per zone. */
const EXTRA_CITIES: Record<string, string[]> = {
  'America/New_York': [
    'Atlanta',
    'Baltimore',
    'Boston',
    'Charlotte',
    'Cleveland',
    'Columbus',
    'Jacksonville',
    'Miami',
    'Orlando',
    'Pittsburgh',
    'Tampa',
    'Washington DC',
  ],
  'America/Chicago': [
    'Austin',
    'Fort Worth',
    'Kansas City',
    'Memphis',
    'Milwaukee',
    'Minneapolis',
    'Nashville',
    'New Orleans',
    'Oklahoma City',
    'St. Louis',
  ],
  'America/Denver': ['Salt Lake City'],
  'America/Los_Angeles': ['Las Vegas', 'Oakland', 'Portland', 'Sacramento', 'Seattle'],
};

function normalizeZoneText(text: string): string {
  return normalizeSearchText(text).replace(/[_/.,-]/g, ' ');
}

function getCountryRank({ countryCode }: RawTimeZone): number {
  const index = PRIMARY_COUNTRY_CODES.indexOf(countryCode);
  return index === -1 ? PRIMARY_COUNTRY_CODES.length : index;
}

function getSearchText(zone: RawTimeZone): string {
  const terms = [
    zone.alternativeName,
    zone.abbreviation,
    zone.countryName,
    ...zone.mainCities,
    ...zone.group,
    ...(EXTRA_CITIES[zone.name] ?? []),
  ];
  return normalizeZoneText(` ${terms.join(' ')}`);
}

/** Returns the zones in which every word of `query` starts a word of a city, country or zone name. */
export function searchTimeZones(query: string): TimeZoneOption[] {
  const words = normalizeZoneText(query).split(/\s+/);
  return rawTimeZones
    .filter((zone) => {
      const searchText = getSearchText(zone);
      return words.every((word) => searchText.includes(` ${word}`));
    })
    .sort(
      (first, second) =>
        getCountryRank(first) - getCountryRank(second) ||
        second.rawOffsetInMinutes - first.rawOffsetInMinutes,
    )
    .map((zone) => ({
      name: zone.name,
      title: zone.alternativeName,
      subtitle: `${zone.mainCities.slice(0, 2).join(', ')} · ${zone.countryName}`,
    }));
}

/** Finds the listed zone that has `name` as its IANA name or as an alias. */
function findTimeZone(name: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find((zone) => zone.name === name) ??
    rawTimeZones.find((zone) => zone.group.includes(name))
  );
}

/** Returns a label such as "Pacific Time (Los Angeles)", or undefined for an unlisted `name`. */
export function formatTimeZone(name: string): string | undefined {
  const zone = findTimeZone(name);
  return zone && `${zone.alternativeName} (${zone.mainCities[0] ?? zone.countryName})`;
}

/** Returns a label such as "Pacific Time", or `name` itself if it is unlisted. */
export function formatTimeZoneName(name: string): string {
  return findTimeZone(name)?.alternativeName ?? name;
}

/** Returns the listed name of the phone's zone, or an empty string if it has none. */
export function getDeviceTimeZone(): string {
  return findTimeZone(getCalendars()[0].timeZone ?? '')?.name ?? '';
}
