import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { formatDate } from '@/i18n/format';

import { type Answers, getAnswer } from '../answers';
import { BenefitsLoader } from '../components/BenefitsLoader';
import { buildMainQuestion, type Question } from '../mainQuestions';
import { openAnswerEditor, returnToResults } from '../navigation';
import { listSteps } from '../questionnaire';
import type { BenefitsData } from '../useBenefitsData';

export function AnswersScreen() {
  return <BenefitsLoader>{(data) => <AnswerList {...data} />}</BenefitsLoader>;
}

function AnswerList({ questionnaire, check }: BenefitsData) {
  const { t } = useTranslation('benefits');
  const { answers } = questionnaire;
  const followUps = check?.answeredQuestions ?? [];
  return (
    <Screen
      header={<StackHeader title={t('answers.title')} />}
      footer={<Button label={t('showResults')} onPress={returnToResults} />}
    >
      <ListCard>
        {listSteps(questionnaire).map((id) => (
          <AnswerRow
            key={id}
            label={t(`${id}.label`)}
            question={buildMainQuestion(questionnaire, id)}
            answers={answers}
          />
        ))}
      </ListCard>
      {followUps.length > 0 && (
        <Section title={t('answers.followUps')}>
          <ListCard>
            {followUps.map((question) => (
              <AnswerRow
                key={question.id}
                label={question.title}
                question={question}
                answers={answers}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {answers && (
        <AppText variant="secondary" color="muted">
          {t('answers.lastChanged', { date: formatDate(answers.answeredAt) })}
        </AppText>
      )}
    </Screen>
  );
}

interface AnswerRowProps {
  label: string;
  question: Question;
  answers: Answers | null;
}

function AnswerRow({ label, question, answers }: AnswerRowProps) {
  const { t } = useTranslation('benefits');
  return (
    <ListRow
      title={label}
      subtitle={formatAnswer(question, getAnswer(answers, question.id)) ?? t('answers.unanswered')}
      onPress={() => openAnswerEditor(question.id)}
    />
  );
}

function formatAnswer({ kind, options }: Question, value: string | null): string | null {
  const selectedOption = options.find((option) => option.value === value);
  if (selectedOption) return selectedOption.label;
  if (value === null || kind === 'choice') return null;
  return kind === 'date' ? formatDate(value) : value;
}
