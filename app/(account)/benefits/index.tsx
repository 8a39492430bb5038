export { BenefitsScreen as default } from '@/benefits/screens/BenefitsScreen';
