import { useLocalSearchParams } from 'expo-router';

import { EntryScreen } from '@/trackers/screens/EntryScreen';

export default function EntryRoute() {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return <EntryScreen entryId={entryId} />;
}
