import { describeAttachment } from '@/attachments/format';
import type { Store } from '@/db/store';
import { t } from '@/i18n';
import { formatDate, formatDateTime, joinDetails } from '@/i18n/format';
import type { Html } from '@/i18n/html';
import type { Profile } from '@/profile/useProfile';
import { formatTreatmentDates } from '@/treatments/formatTreatmentDates';

import { listRecords, loadParentTitles } from '../repository';
import { renderItem } from './layout';

export function renderProfile(profile: Profile): Html[] {
  const { diagnosisText, diagnosisCode, diagnosisDate, careTeamName, careTeamPhone } = profile;
  const diagnosedOn =
    diagnosisDate && t('conditions:diagnosis.date', { date: formatDate(diagnosisDate) });
  const items = [
    {
      label: t('dataExport:document.diagnosis'),
      text: joinDetails(diagnosisText, diagnosisCode, diagnosedOn),
    },
    { label: t('settings:profile.birthYear'), text: profile.birthYear?.toString() },
    { label: t('help:editor.careTeamName'), text: joinDetails(careTeamName, careTeamPhone) },
    { label: t('help:editor.allergies'), text: profile.allergies },
    { label: t('help:editor.seizurePlan'), text: profile.seizurePlan },
  ];
  return items.filter(({ text }) => text).map(renderItem);
}

export async function renderConditions(store: Store): Promise<Html[]> {
  return (await listRecords(store, 'conditions')).map(({ label, code, since, notes }) =>
    renderItem({
      label: since && t('dataExport:document.since', { date: formatDate(since) }),
      title: label,
      details: code,
      text: notes,
    }),
  );
}

export async function renderTreatments(store: Store): Promise<Html[]> {
  const treatments = await listRecords(store, 'treatments', ({ startDate }) => startDate);
  return treatments.map((treatment) =>
    renderItem({
      label: t(`treatments:kinds.${treatment.kind}`),
      title: treatment.title,
      details: formatTreatmentDates(treatment),
      text: treatment.notes,
    }),
  );
}

export async function renderAppointments(store: Store): Promise<Html[]> {
  const appointments = await listRecords(store, 'appointments', ({ startsAt }) => startsAt);
  return appointments.map(({ startsAt, title, status, location, clinician, notes }) =>
    renderItem({
      label: formatDateTime(startsAt),
      title,
      // "Upcoming" would be wrong for a past visit that was never marked as done.
      details: joinDetails(
        status !== 'upcoming' && t(`appointments:statuses.${status}`),
        location,
        clinician,
      ),
      text: notes,
    }),
  );
}

export async function renderQuestions(store: Store): Promise<Html[]> {
  const parentTitles = await loadParentTitles(store, 'questions');
  return (await listRecords(store, 'questions')).map(({ id, createdAt, text, answered, answer }) =>
    renderItem({
      label: formatDate(createdAt),
      title: text,
      details: joinDetails(
        t(`dataExport:document.${answered ? 'answered' : 'notAnswered'}`),
        describeParent(parentTitles.get(id)),
      ),
      text: answer,
    }),
  );
}

export async function renderSavedTrials(store: Store): Promise<Html[]> {
  return (await listRecords(store, 'savedTrials')).map(({ trialId, title }) =>
    renderItem({ label: trialId, text: title }),
  );
}

export async function renderFiles(store: Store): Promise<Html[]> {
  const parentTitles = await loadParentTitles(store, 'attachments');
  return (await listRecords(store, 'attachments')).map((attachment) =>
    renderItem({
      label: formatDate(attachment.createdAt),
      title: attachment.title,
      details: joinDetails(
        describeAttachment(attachment),
        describeParent(parentTitles.get(attachment.id)),
      ),
    }),
  );
}

function describeParent(title: string | null | undefined): string | null {
  return title ? t('questions:from', { title }) : null;
}
