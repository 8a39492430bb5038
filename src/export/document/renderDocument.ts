import type { Store } from '@/db/store';
import { t } from '@/i18n';
import { formatDateTime, joinDetails } from '@/i18n/format';
import { html, type Html } from '@/i18n/html';
import { getProfile } from '@/profile/useProfile';
import { lightTheme, type Tone } from '@/theme/tokens';

import { renderText } from './layout';
import { renderMedications } from './medications';
import {
  renderAppointments,
  renderConditions,
  renderFiles,
  renderProfile,
  renderQuestions,
  renderSavedTrials,
  renderTreatments,
} from './records';
import { STYLES } from './styles';
import { renderTrackers } from './trackers';
import { renderWearables } from './wearables';

const SECTIONS = [
  { key: 'conditions', tone: 'accent', renderItems: renderConditions },
  { key: 'treatments', tone: 'accent', renderItems: renderTreatments },
  { key: 'medications', tone: 'plum', renderItems: renderMedications },
  { key: 'appointments', tone: 'blue', renderItems: renderAppointments },
  { key: 'questions', tone: 'amber', renderItems: renderQuestions },
  { key: 'savedTrials', tone: 'accent', renderItems: renderSavedTrials },
  { key: 'files', tone: 'accent', renderItems: renderFiles },
  { key: 'trackers', tone: 'accent', renderItems: renderTrackers },
  { key: 'wearables', tone: 'blue', renderItems: renderWearables },
] as const;

/** Returns the printable HTML of the account's whole diary, oldest records first. */
export async function renderDocument(store: Store): Promise<string> {
  const profile = await getProfile(store);
  if (!profile) throw new Error(`Profile not found: accountId=${store.accountId}`);
  const name = profile.displayName ?? '';
  const title = joinDetails(t('common:appName'), t('dataExport:document.title'));

  const sections = [
    renderSection(t('dataExport:document.about'), 'accent', renderProfile(profile)),
  ];
  const emptyHeadings: string[] = [];
  for (const { key, tone, renderItems } of SECTIONS) {
    const heading = t(`dataExport:document.sections.${key}`);
    const items = await renderItems(store);
    sections.push(renderSection(heading, tone, items));
    if (items.length === 0) emptyHeadings.push(heading);
  }
  const emptyNote =
    emptyHeadings.length > 0 &&
    t('dataExport:document.nothingRecorded', { sections: emptyHeadings.join(', ') });

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        <header>
          ${renderText('brand', title)}
          <h1 dir="auto">${name}</h1>
          ${renderText('', t('dataExport:document.exportedAt', { dateTime: formatDateTime(Date.now()) }))}
          ${renderText('muted', t('dataExport:document.origin'))}
        </header>
        <aside>
          ${renderText('', emptyNote)} ${renderText('muted', t('dataExport:document.scope'))}
        </aside>
        ${sections}
      </body>
    </html>`.toString();
}

function renderSection(heading: string, tone: Tone, items: Html[]): Html | null {
  if (items.length === 0) return null;
  const { color, tint } = lightTheme.tones[tone];
  return html`<section style="--tone: ${color}; --tint: ${tint}">
    <h2>${heading}</h2>
    ${items}
  </section>`;
}
