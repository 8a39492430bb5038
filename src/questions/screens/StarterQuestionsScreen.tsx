import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, WrapRow } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { OptionCard } from '@/components/OptionCard';
import { showToast } from '@/components/overlays/toast';
import { goBack, StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { ReadOnlyScreen } from '@/records/ReadOnlyScreen';
import { useLocalMutation, useLocalQuery } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';

import { useUnplannedQuestions } from '../hooks';
import { assignQuestion } from '../repository';
import {
  addStarterQuestions,
  listAddedStarters,
  listStarterQuestions,
  STARTER_TOPICS,
  type StarterTopic,
} from '../starters';

/** For an appointment, it also offers the user's own questions that have no appointment. */
export function StarterQuestionsScreen({ appointmentId }: { appointmentId: string | null }) {
  const { t } = useTranslation('questions');
  const canEdit = usePatient().canWrite('questions');
  const [topic, setTopic] = useState<StarterTopic>('dailyLife');
  const [selectedTexts, setSelectedTexts] = useState<string[]>([]);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { data: unplanned = [] } = useUnplannedQuestions();
  const { data: addedTexts = [] } = useLocalQuery(['addedStarters', appointmentId], (store) =>
    listAddedStarters(store, appointmentId),
  );
  const addMutation = useLocalMutation(async (store) => {
    for (const { id, question } of unplanned) {
      if (appointmentId && selectedIds.includes(id)) {
        await assignQuestion(store, question, appointmentId);
      }
    }
    await addStarterQuestions(store, appointmentId, selectedTexts);
  });
  if (!canEdit) return <ReadOnlyScreen title={t('starters.title')} />;

  const count = selectedTexts.length + selectedIds.length;

  function addSelection() {
    addMutation.mutate(undefined, {
      onSuccess() {
        showToast(t('starters.added', { count }));
        goBack();
      },
    });
  }

  return (
    <Screen
      header={<StackHeader title={t('starters.title')} />}
      footer={
        count > 0 && (
          <Button
            label={t('starters.add', { count })}
            isLoading={addMutation.isPending || addMutation.isSuccess}
            onPress={addSelection}
          />
        )
      }
    >
      {appointmentId !== null && unplanned.length > 0 && (
        <Section title={t('unplanned.title')}>
          <Column gap="sm">
            {unplanned.map(({ id, question }) => (
              <OptionCard
                key={id}
                role="checkbox"
                label={question.text}
                isSelected={selectedIds.includes(id)}
                onPress={() => setSelectedIds(toggleValue(selectedIds, id))}
              />
            ))}
          </Column>
        </Section>
      )}
      <Section title={t('starters.heading')}>
        <WrapRow role="radiogroup" aria-label={t('starters.topic')}>
          {STARTER_TOPICS.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`starters.topics.${value}.label`)}
              isSelected={value === topic}
              onPress={() => setTopic(value)}
            />
          ))}
        </WrapRow>
        <Column gap="sm">
          {listStarterQuestions(topic).map((text) =>
            addedTexts.includes(text) ? (
              <ListCard key={text}>
                <ListRow title={text} subtitle={t('starters.alreadyAdded')} />
              </ListCard>
            ) : (
              <OptionCard
                key={text}
                role="checkbox"
                label={text}
                isSelected={selectedTexts.includes(text)}
                onPress={() => setSelectedTexts(toggleValue(selectedTexts, text))}
              />
            ),
          )}
        </Column>
      </Section>
    </Screen>
  );
}

function toggleValue(values: string[], value: string): string[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
