import { useLocalSearchParams } from 'expo-router';

import { EntriesScreen } from '@/history/screens/EntriesScreen';

export default function EntriesRoute() {
  const { trackerId, startDate, endDate } = useLocalSearchParams<{
    trackerId: string;
    startDate: string;
    endDate: string;
  }>();
  return <EntriesScreen trackerId={trackerId} range={{ startDate, endDate }} />;
}
