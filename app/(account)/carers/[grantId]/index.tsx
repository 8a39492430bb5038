import { useLocalSearchParams } from 'expo-router';

import { CarerScreen } from '@/sharing/screens/CarerScreen';

export default function CarerRoute() {
  const { grantId } = useLocalSearchParams<{ grantId: string }>();
  return <CarerScreen grantId={grantId} />;
}
