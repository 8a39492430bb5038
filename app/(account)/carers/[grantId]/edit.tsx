import { useLocalSearchParams } from 'expo-router';

import { GrantEditorScreen } from '@/sharing/screens/GrantEditorScreen';

export default function GrantEditorRoute() {
  const { grantId } = useLocalSearchParams<{ grantId: string }>();
  return <GrantEditorScreen grantId={grantId} />;
}
