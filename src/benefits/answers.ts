import type { BenefitAnswersContent } from '@/api/generated/types.gen';
import { zBenefitAnswersContent } from '@/api/generated/zod.gen';

export type Answers = BenefitAnswersContent;
export type Subject = 'self' | 'child' | 'carer';

/** In the order in which they are asked. Any other question is a follow-up from the server. */
export const MAIN_QUESTION_IDS = [
  'subject',
  'country',
  'region',
  'age',
  'workStatus',
  'careNeeds',
  'incomeBand',
] as const;

export type MainQuestionId = (typeof MAIN_QUESTION_IDS)[number];

export function isMainQuestion(questionId: string): questionId is MainQuestionId {
  return MAIN_QUESTION_IDS.some((id) => id === questionId);
}

export function createAnswers(subject: Subject): Answers {
  return {
    country: null,
    region: null,
    age: null,
    workStatus: subject === 'child' ? 'child' : null,
    careNeeds: null,
    incomeBand: null,
    isCarer: subject === 'carer',
    followUps: {},
    answeredAt: Date.now(),
  };
}

export function getSubject({ isCarer, workStatus }: Answers): Subject {
  if (isCarer) return 'carer';
  return workStatus === 'child' ? 'child' : 'self';
}

export function getAnswer(answers: Answers | null, questionId: string): string | null {
  if (!answers) return null;
  if (!isMainQuestion(questionId)) return answers.followUps[questionId] ?? null;
  return questionId === 'subject' ? getSubject(answers) : (answers[questionId]?.toString() ?? null);
}

export function setAnswer(answers: Answers, questionId: string, value: string): Answers {
  if (!isMainQuestion(questionId)) {
    return { ...answers, followUps: { ...answers.followUps, [questionId]: value } };
  }
  if (questionId === 'country' && value !== answers.country) {
    // Regions, income bands and follow-ups mean something different in each country.
    return { ...answers, country: value, region: null, incomeBand: null, followUps: {} };
  }
  return zBenefitAnswersContent.parse({
    ...answers,
    [questionId]: questionId === 'age' ? Number(value) : value,
  });
}
