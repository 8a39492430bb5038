import { useLocalSearchParams } from 'expo-router';

import { SitesScreen } from '@/trials/screens/SitesScreen';

export default function SitesRoute() {
  const { trialId } = useLocalSearchParams<{ trialId: string }>();
  return <SitesScreen trialId={trialId} />;
}
