import type { Area } from '@/api/generated/types.gen';
import type { IconName } from '@/components/Icon';
import { t } from '@/i18n';
import type { Tone } from '@/theme/tokens';

const MAX_NAMED_AREA_COUNT = 3;

/** In display order. */
export const AREA_APPEARANCE: Record<Area, { icon: IconName; tone: Tone }> = {
  medications: { icon: 'pill', tone: 'plum' },
  appointments: { icon: 'calendar-outline', tone: 'blue' },
  treatments: { icon: 'hospital-box-outline', tone: 'accent' },
  questions: { icon: 'comment-question-outline', tone: 'amber' },
  seizures: { icon: 'flash', tone: 'red' },
  symptoms: { icon: 'head-outline', tone: 'amber' },
  mood: { icon: 'emoticon-outline', tone: 'accent' },
  customTrackers: { icon: 'chart-line', tone: 'plum' },
  conditions: { icon: 'clipboard-pulse-outline', tone: 'green' },
  wearables: { icon: 'watch', tone: 'blue' },
};

export const ALL_AREAS = Object.keys(AREA_APPEARANCE) as Area[];

export function sortAreas(areas: Area[]): Area[] {
  return ALL_AREAS.filter((area) => areas.includes(area));
}

export function joinAreaNames(areas: Area[]): string {
  return sortAreas(areas)
    .map((area) => t(`sharing:areas.${area}.name`))
    .join(', ');
}

/** Short enough for a list row: "Medications, Seizures and 3 more". */
export function summariseAreas(areas: Area[]): string {
  if (areas.length === ALL_AREAS.length) return t('sharing:areaChoice.selectAll');
  if (areas.length <= MAX_NAMED_AREA_COUNT) return joinAreaNames(areas);
  const namedAreas = sortAreas(areas).slice(0, MAX_NAMED_AREA_COUNT - 1);
  return t('sharing:areaChoice.andMore', {
    names: joinAreaNames(namedAreas),
    count: areas.length - namedAreas.length,
  });
}
