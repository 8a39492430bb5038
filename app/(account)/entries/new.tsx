import { useLocalSearchParams } from 'expo-router';

import { NewEntryScreen } from '@/trackers/screens/EntryEditorScreen';

export default function NewEntryRoute() {
  const { trackerId = '' } = useLocalSearchParams<{ trackerId?: string }>();
  return <NewEntryScreen trackerId={trackerId} />;
}
