import { daysInYear, monthsInYear } from 'date-fns/constants';

import type { AgeRequirement, ComparedRequirement, TrialOverview } from '@/api/generated/types.gen';
import { t } from '@/i18n';
import { formatNumber, joinDetails } from '@/i18n/format';

import { formatSiteDistance } from './distances';

export const ECOG_GRADES = [0, 1, 2, 3, 4] as const;
export const PHASES = [1, 2, 3, 4] as const;

type EcogGrade = (typeof ECOG_GRADES)[number];
type TumourValue =
  'newly_diagnosed' | 'recurrent' | 'wildtype' | 'mutant' | 'methylated' | 'unmethylated';

const LOWEST_KPS_BY_ECOG = { 0: 90, 1: 70, 2: 50, 3: 30, 4: 0 };
const MAX_NAMED_COUNTRY_COUNT = 2;

export function describePhases(phases: number[]): string {
  return t('trials:phase', { phases: phases.join('/') });
}

export function describeRequirement({
  kind,
  value,
}: Pick<ComparedRequirement, 'kind' | 'value'>): string {
  switch (kind) {
    case 'minimum_kps':
      return describeActivity(
        ECOG_GRADES.find((grade) => LOWEST_KPS_BY_ECOG[grade] <= Number(value))!,
      );
    case 'maximum_ecog':
      return describeActivity(Number(value) as EcogGrade);
    case 'prior_bevacizumab':
      return t('trials:requirements.noBevacizumab');
    default:
      return t(`trials:requirements.${value as TumourValue}`);
  }
}

export function describeAgeLimits({
  minimumYears,
  maximumYears,
}: Omit<AgeRequirement, 'outcome'>): string {
  const isInWholeYears = Number.isInteger(minimumYears ?? 0) && Number.isInteger(maximumYears ?? 0);
  const formatAge = isInWholeYears ? formatNumber : formatAgeWithUnit;
  const minimum = formatAge(minimumYears ?? 0);
  if (maximumYears === null) return t('trials:ages.minimum', { minimum });
  const maximum = formatAge(maximumYears);
  if (minimumYears === null) return t('trials:ages.maximum', { maximum });
  return t('trials:ages.range', { minimum, maximum });
}

export function describeSiteCount(count: number): string {
  if (count === 0) return t('trials:sites.none');
  return t('trials:sites.count', { count, value: formatNumber(count) });
}

export function describeCountries(countries: string[]): string {
  if (countries.length <= MAX_NAMED_COUNTRY_COUNT) return countries.join(', ');
  return t('trials:sites.countries', { count: countries.length });
}

/** "Leeds · about 2 miles", or without a town to measure from, "6 sites · United Kingdom". */
export function describeLocation({ nearestSite, siteCount, countries }: TrialOverview): string {
  return nearestSite
    ? joinDetails(nearestSite.city, formatSiteDistance(nearestSite.distanceKm))
    : joinDetails(describeSiteCount(siteCount), describeCountries(countries));
}

function describeActivity(grade: EcogGrade): string {
  return t(`trials:requirements.activity.grade${grade}`);
}

function formatAgeWithUnit(years: number): string {
  if (Number.isInteger(years)) return t('trials:ages.years', { count: years });
  if (years * monthsInYear < 1)
    return t('trials:ages.days', { count: Math.round(years * daysInYear) });
  return t('trials:ages.months', { count: Math.round(years * monthsInYear) });
}
