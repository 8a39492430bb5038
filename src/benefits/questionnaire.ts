import type { BenefitCountry } from '@/api/generated/types.gen';
import type { Profile } from '@/profile/useProfile';

import { type Answers, getAnswer, MAIN_QUESTION_IDS, type MainQuestionId } from './answers';

/** The user-assigned ISO 3166 code that stands for any country without rules. */
export const OTHER_COUNTRY = 'ZZ';
export const ADULT_AGE = 18;

export interface Questionnaire {
  /** Null until the first step is answered. */
  answers: Answers | null;
  countries: BenefitCountry[];
  profile: Profile | null;
}

export function findCountry({ answers, countries }: Questionnaire): BenefitCountry | undefined {
  return countries.find(({ code }) => code === answers?.country);
}

export function listSteps(questionnaire: Questionnaire): MainQuestionId[] {
  const { answers } = questionnaire;
  const country = findCountry(questionnaire);
  if (answers?.country && !country) return ['subject', 'country'];
  return MAIN_QUESTION_IDS.filter((id) => {
    if (id === 'region') return country?.regions.length !== 0;
    return id !== 'workStatus' || getAnswer(answers, 'subject') !== 'child';
  });
}

/** Returns -1 once every step is answered. */
export function findUnansweredIndex(questionnaire: Questionnaire): number {
  return listSteps(questionnaire).findIndex((id) => getAnswer(questionnaire.answers, id) === null);
}

/** The saved answer, or else a suggestion from the profile for the user to confirm. */
export function getInitialValue(
  { answers, countries, profile }: Questionnaire,
  questionId: string,
): string | null {
  const savedAnswer = getAnswer(answers, questionId);
  if (savedAnswer !== null || !profile) return savedAnswer;

  const age = profile.birthYear === null ? null : new Date().getFullYear() - profile.birthYear;
  const patientSubject = age !== null && age < ADULT_AGE ? 'child' : 'self';
  const subject = profile.role === 'carer' ? 'carer' : patientSubject;
  if (questionId === 'subject') return subject;
  if (questionId === 'country' && profile.country) {
    return countries.find(({ code }) => code === profile.country)?.code ?? OTHER_COUNTRY;
  }
  if (questionId === 'age' && getAnswer(answers, 'subject') === subject) {
    return age?.toString() ?? null;
  }
  return null;
}
