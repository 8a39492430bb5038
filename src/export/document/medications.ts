import type { MedicationPhase } from '@/api/generated/types.gen';
import { getToday } from '@/dates/calendar';
import type { Store } from '@/db/store';
import { t } from '@/i18n';
import { formatDate, formatDateRange, joinDetails } from '@/i18n/format';
import { html, type Html } from '@/i18n/html';
import { describeMedication, describeTimes } from '@/medications/descriptions';

import { groupItems } from '../groupItems';
import { listMonthlyDoseCounts, listRecords, type MonthlyDoseCount } from '../repository';
import { renderItem, renderSubheading } from './layout';

export async function renderMedications(store: Store): Promise<Html[]> {
  const medications = await listRecords(store, 'medications', ({ phases }) => phases[0]!.startDate);
  const doseCounts = groupItems(await listMonthlyDoseCounts(store), (row) => row.medicationId);
  return medications.map((medication) => {
    const { id, name, instructions, phases } = medication;
    const status = describeMedication(medication, getToday());
    const doses = doseCounts.get(id)?.map(describeDoseCount).join('\n');
    return html`<div>
      ${renderSubheading(name, joinDetails(status, instructions))} ${phases.map(renderPhase)}
      ${doses && renderItem({ label: t('dataExport:document.doses'), text: doses })}
    </div>`;
  });
}

function renderPhase(phase: MedicationPhase): Html {
  const { dose, startDate, endDate, cycle } = phase;
  return renderItem({
    label: formatDateRange(startDate, endDate),
    text: joinDetails(
      dose,
      describeTimes(phase),
      cycle && t('medications:cycle.title', { number: cycle.number }),
    ),
  });
}

function describeDoseCount({ month, takenCount, totalCount }: MonthlyDoseCount): string {
  const skippedCount = totalCount - takenCount;
  const counts = joinDetails(
    t('dataExport:document.takenCount', { count: takenCount }),
    skippedCount > 0 && t('dataExport:document.skippedCount', { count: skippedCount }),
  );
  return `${formatDate(month, 'monthYear')}: ${counts}`;
}
