import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { type Action, Button } from '@/components/Button';
import { PageTitle } from '@/components/PageTitle';
import { Screen } from '@/components/screen/Screen';
import { createResolver } from '@/forms/validation';

import type { Question } from '../mainQuestions';
import { getInitialValue, type Questionnaire } from '../questionnaire';
import { type AnswerValues, createAnswerSchema, type ValidAnswer } from '../validation';
import { AnswerField, hasOptionCards } from './AnswerField';

interface QuestionFormProps {
  questionnaire: Questionnaire;
  question: Question;
  header: ReactNode;
  submitLabel: string;
  isSaving: boolean;
  onSubmit(answer: { questionId: string; value: string }): void;
  secondaryAction?: Action;
}

/** A whole screen that asks one question. Give it question.id as its key. */
export function QuestionForm({
  questionnaire,
  question,
  header,
  submitLabel,
  isSaving,
  onSubmit,
  secondaryAction,
}: QuestionFormProps) {
  const form = useForm<AnswerValues, unknown, ValidAnswer>({
    defaultValues: { value: getInitialValue(questionnaire, question.id) },
    resolver: createResolver(createAnswerSchema(question, questionnaire.answers)),
  });
  // Option cards can fill the screen, so their error goes beside the button.
  const footerError = hasOptionCards(question) && form.formState.errors.value?.message;

  return (
    <Screen
      header={header}
      footer={
        <>
          {!!footerError && (
            <AppText role="alert" variant="secondaryLabel" color="red" isCentered>
              {footerError}
            </AppText>
          )}
          <Button
            label={submitLabel}
            isLoading={isSaving}
            onPress={form.handleSubmit(({ value }) => onSubmit({ questionId: question.id, value }))}
          />
          {secondaryAction && <Button {...secondaryAction} variant="plain" />}
        </>
      }
    >
      <PageTitle title={question.title} subtitle={question.hint} />
      <AnswerField question={question} control={form.control} age={questionnaire.answers?.age} />
    </Screen>
  );
}
