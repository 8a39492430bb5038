import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/dates/calendar';
import { useNow } from '@/dates/useNow';
import { QuestionRow } from '@/questions/components/QuestionRow';
import { StartersLink } from '@/questions/components/StartersLink';
import { formatAppointment } from '@/questions/links';
import { listQuestions } from '@/questions/queries';
import { usePagedQuery } from '@/records/usePagedQuery';
import { usePatient } from '@/session/PatientContext';

import { DiaryList, type TabListProps } from './DiaryList';

export function QuestionList({ header }: TabListProps) {
  const { t } = useTranslation('questions');
  const patient = usePatient();
  const today = toCalendarDate(useNow());
  const pages = usePagedQuery(['questions', today], (store, limit) =>
    listQuestions(store, today, limit),
  );
  // Without access to appointments, every unanswered question reads as unplanned.
  const unplannedTitle = patient.canRead('appointments') ? t('noAppointment') : t('open');
  return (
    <DiaryList
      tab="questions"
      header={header}
      pages={pages}
      shortcut={patient.canWrite('questions') && <StartersLink />}
      getGroupTitle={({ group, appointment }) => {
        if (group === 'planned') return formatAppointment(appointment!);
        return group === 'unplanned' ? unplannedTitle : t('answered');
      }}
      renderItem={(item) => (
        <QuestionRow
          item={item}
          omittedLink={item.group === 'planned' ? 'appointment' : undefined}
        />
      )}
    />
  );
}
