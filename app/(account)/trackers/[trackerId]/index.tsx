import { useLocalSearchParams } from 'expo-router';

import { HistoryScreen } from '@/history/screens/HistoryScreen';

export default function HistoryRoute() {
  const { trackerId } = useLocalSearchParams<{ trackerId: string }>();
  return <HistoryScreen trackerId={trackerId} />;
}
