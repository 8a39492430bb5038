import { useLocalSearchParams } from 'expo-router';

import { ImageViewerScreen } from '@/attachments/screens/ImageViewerScreen';

export default function ImageViewerRoute() {
  const { attachmentId } = useLocalSearchParams<{ attachmentId: string }>();
  return <ImageViewerScreen attachmentId={attachmentId} />;
}
