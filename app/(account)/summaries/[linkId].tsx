import { useLocalSearchParams } from 'expo-router';

import { ShareLinkScreen } from '@/sharing/screens/ShareLinkScreen';

export default function ShareLinkRoute() {
  const { linkId } = useLocalSearchParams<{ linkId: string }>();
  return <ShareLinkScreen linkId={linkId} />;
}
