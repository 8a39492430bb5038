export { AnswersScreen as default } from '@/benefits/screens/AnswersScreen';
