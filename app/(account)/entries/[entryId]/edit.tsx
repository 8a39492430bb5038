import { useLocalSearchParams } from 'expo-router';

import { EditEntryScreen } from '@/trackers/screens/EntryEditorScreen';

export default function EditEntryRoute() {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return <EditEntryScreen entryId={entryId} />;
}
