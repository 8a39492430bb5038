import { differenceInYears } from 'date-fns';
import { z } from 'zod';

import { zBenefitAnswersContent } from '@/api/generated/zod.gen';
import { toLocalDateTime } from '@/dates/calendar';
import { t } from '@/i18n';

import { type Answers, getAnswer } from './answers';
import { NOT_SURE, type Question } from './mainQuestions';
import { ADULT_AGE } from './questionnaire';

export interface AnswerValues {
  value: string | null;
}

export interface ValidAnswer {
  value: string;
}

export function createAnswerSchema(
  question: Question,
  answers: Answers | null,
): z.ZodType<ValidAnswer, AnswerValues> {
  const value = z
    .string()
    .nullable()
    .superRefine((input, context) => {
      const message = findAnswerError(question, answers, input);
      if (message) context.addIssue({ code: 'custom', message });
    });
  return z.object({ value: value.pipe(z.string()) });
}

function findAnswerError(
  { kind, options }: Question,
  answers: Answers | null,
  value: string | null,
): string | null {
  if (kind === 'choice') {
    const isOffered = options.some((option) => option.value === value);
    return isOffered ? null : t('forms:validation.chooseOne');
  }
  if (value === null) return t('forms:validation.required');
  if (kind === 'age') return findAgeError(Number(value), answers);

  const age = answers?.age ?? null;
  if (value === NOT_SURE || age === null) return null;
  const matchesAge = differenceInYears(Date.now(), toLocalDateTime(value)) === age;
  return matchesAge ? null : t('benefits:dateOfBirth.mismatch', { age });
}

function findAgeError(age: number, answers: Answers | null): string | null {
  if (!zBenefitAnswersContent.shape.age.safeParse(age).success) return t('benefits:age.invalid');
  const isChild = getAnswer(answers, 'subject') === 'child';
  return isChild && age >= ADULT_AGE ? t('benefits:age.notChild') : null;
}
