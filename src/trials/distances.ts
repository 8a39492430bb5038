import { getLocales } from 'expo-localization';

import { t } from '@/i18n';
import { formatNumber } from '@/i18n/format';

const MILES = { name: 'miles', lengthKm: 1.609344, radii: [25, 50, 100, 250] } as const;
const KILOMETRES = { name: 'kilometres', lengthKm: 1, radii: [50, 100, 200, 400] } as const;

// The countries whose road signs are in miles.
const UNIT = ['GB', 'US'].includes(getLocales()[0].regionCode ?? '') ? MILES : KILOMETRES;

export const RADIUS_OPTIONS_KM = UNIT.radii.map((radius) => radius * UNIT.lengthKm);

export function formatDistance(distanceKm: number): string {
  const count = Math.max(1, Math.round(distanceKm / UNIT.lengthKm));
  return t(`trials:distance.${UNIT.name}`, { count, value: formatNumber(count) });
}

/** The registry locates a site only by the centre of its town. */
export function formatSiteDistance(distanceKm: number): string {
  return t('trials:distance.approximate', { distance: formatDistance(distanceKm) });
}
