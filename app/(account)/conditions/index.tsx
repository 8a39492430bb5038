export { ConditionsScreen as default } from '@/conditions/screens/ConditionsScreen';
