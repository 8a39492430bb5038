import { minutesInHour } from 'date-fns/constants';

import type { WearableMetric } from '@/api/generated/types.gen';
import { zWearableMetric } from '@/api/generated/zod.gen';
import type { Store } from '@/db/store';
import { t } from '@/i18n';
import { formatDate, formatNumber } from '@/i18n/format';
import { html, type Html } from '@/i18n/html';

import { groupItems } from '../groupItems';
import { listMonthlyAverages, type MonthlyAverage } from '../repository';
import { renderSubheading } from './layout';

const METRICS = zWearableMetric.options;

/** Each source has its own table, so that no day is counted twice. */
export async function renderWearables(store: Store): Promise<Html[]> {
  const sources = groupItems(await listMonthlyAverages(store), ({ source }) => source);
  return [...sources].map(([source, averages]) => {
    const months = groupItems(averages, ({ month }) => month);
    const sourceName = t(`dataExport:document.sources.${source}`);
    return html`${renderSubheading(sourceName, t('dataExport:document.dailyAverage'))}
      <table>
        <thead>
          <tr>
            <td></td>
            ${METRICS.map((metric) => html`<th>${t(`dataExport:document.metrics.${metric}`)}</th>`)}
          </tr>
        </thead>
        ${[...months.values()].map(renderMonth)}
      </table>`;
  });
}

function renderMonth(averages: MonthlyAverage[]): Html {
  return html`<tr>
    <td class="muted">${formatDate(averages[0]!.month, 'monthYear')}</td>
    ${METRICS.map((metric) => html`<td>${formatAverage(averages, metric)}</td>`)}
  </tr>`;
}

function formatAverage(averages: MonthlyAverage[], metric: WearableMetric): string {
  const value = averages.find((average) => average.metric === metric)?.value;
  if (value === undefined) return '–';
  return formatNumber(
    metric === 'sleepMinutes' ? Math.round((10 * value) / minutesInHour) / 10 : Math.round(value),
  );
}
