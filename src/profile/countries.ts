import { countries } from 'countries-list';
import { getLocales } from 'expo-localization';

import type { Option } from '@/components/SegmentedControl';

export const COUNTRY_OPTIONS: Option<string>[] = Object.entries(countries)
  .map(([code, country]) => ({ value: code, label: country.name }))
  .sort((first, second) => (first.label < second.label ? -1 : 1));

export function getDeviceCountry(): string | null {
  const { regionCode } = getLocales()[0];
  return regionCode !== null && regionCode in countries ? regionCode : null;
}
