import { router } from 'expo-router';

export function returnToResults(): void {
  router.dismissTo('/benefits');
}

export function openAnswerEditor(questionId: string): void {
  router.push(`/benefits/answers/${questionId}/edit`);
}
