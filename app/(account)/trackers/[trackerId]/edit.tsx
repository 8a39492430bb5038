import { useLocalSearchParams } from 'expo-router';

import { TrackerEditorScreen } from '@/trackers/screens/TrackerEditorScreen';

export default function EditTrackerRoute() {
  const { trackerId } = useLocalSearchParams<{ trackerId: string }>();
  return <TrackerEditorScreen trackerId={trackerId} />;
}
