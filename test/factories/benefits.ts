import { saveAnswer } from '@/benefits/repository';
import type { Store } from '@/db/store';

export const EMPLOYEE_ANSWERS = {
  subject: 'self',
  country: 'GB',
  region: 'england',
  age: '58',
  workStatus: 'employed_off_sick',
  careNeeds: 'some',
  incomeBand: 'low',
};

/** Saves answers one at a time and in order, as the questionnaire does. */
export async function saveBenefitAnswers(store: Store, answers: Record<string, string>) {
  for (const [questionId, value] of Object.entries(answers)) {
    await saveAnswer(store, { questionId, value });
  }
}
