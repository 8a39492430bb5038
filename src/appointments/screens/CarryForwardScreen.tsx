import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { OptionCard } from '@/components/OptionCard';
import { showToast } from '@/components/overlays/toast';
import { PageTitle } from '@/components/PageTitle';
import { goBack, StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { QueryState } from '@/components/states';
import { formatDate, joinDetails } from '@/i18n/format';
import { formatAppointment } from '@/questions/links';
import { carryQuestionsForward } from '@/questions/repository';
import { ReadOnlyScreen } from '@/records/ReadOnlyScreen';
import { useLocalMutation, useLocalQuery } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';

import { chooseDefaultTarget, getCarryForwardOptions } from '../carryForward';
import type { Appointment } from '../repository';

export function CarryForwardScreen({ appointmentId }: { appointmentId: string }) {
  const { t } = useTranslation('appointments');
  const canEdit = usePatient().canWrite('questions');
  const [openedAt] = useState(Date.now);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const query = useLocalQuery(['carryForward', appointmentId], (store) =>
    getCarryForwardOptions(store, appointmentId),
  );
  const carryMutation = useLocalMutation((store, targetId: string) =>
    carryQuestionsForward(store, appointmentId, targetId),
  );
  if (!canEdit) return <ReadOnlyScreen title={t('carryForward.title')} />;

  const count = query.data?.questions.length ?? 0;
  const selectedTarget =
    query.data &&
    (query.data.targets.find(({ id }) => id === selectedId) ??
      chooseDefaultTarget(query.data, openedAt));

  function carryQuestions(target: Appointment) {
    carryMutation.mutate(target.id, {
      onSuccess() {
        showToast(t('carryForward.moved', { appointment: formatAppointment(target) }));
        goBack();
      },
    });
  }

  function addFollowUp() {
    setSelectedId(null);
    router.push(`/appointments/new?previousId=${appointmentId}`);
  }

  return (
    <Screen
      header={<StackHeader title={t('carryForward.title')} />}
      footer={
        selectedTarget &&
        count > 0 && (
          <Button
            label={t('carryForward.move', { count })}
            isLoading={carryMutation.isPending}
            onPress={() => carryQuestions(selectedTarget)}
          />
        )
      }
    >
      <QueryState query={query}>
        {({ questions, targets }) => (
          <>
            <PageTitle title={t('carryForward.heading', { count })} />
            <ListCard>
              {questions.map(({ id, question }) => (
                <ListRow
                  key={id}
                  leading={<IconTile icon="comment-question-outline" tone="amber" />}
                  title={question.text}
                  onPress={() => router.push(`/questions/${id}`)}
                />
              ))}
            </ListCard>
            <Section title={t('carryForward.target')}>
              {targets.length === 0 ? (
                <Notice message={t('carryForward.noTargets')} />
              ) : (
                <Column gap="sm" role="radiogroup" aria-label={t('carryForward.target')}>
                  {targets.map(({ id, title, startsAt, clinician }) => (
                    <OptionCard
                      key={id}
                      label={title}
                      description={joinDetails(formatDate(startsAt, 'weekdayDayMonth'), clinician)}
                      isSelected={id === selectedTarget?.id}
                      onPress={() => setSelectedId(id)}
                    />
                  ))}
                </Column>
              )}
              <Button
                label={t('addFollowUp')}
                icon="calendar-plus"
                variant="tinted"
                onPress={addFollowUp}
              />
              <Button label={t('carryForward.later')} variant="plain" onPress={goBack} />
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
