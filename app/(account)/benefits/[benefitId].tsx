import { useLocalSearchParams } from 'expo-router';

import { BenefitScreen } from '@/benefits/screens/BenefitScreen';

export default function BenefitRoute() {
  const { benefitId } = useLocalSearchParams<{ benefitId: string }>();
  return <BenefitScreen benefitId={benefitId} />;
}
