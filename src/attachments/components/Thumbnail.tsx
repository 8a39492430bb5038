import { Image } from 'expo-image';

import { IconTile } from '@/components/IconTile';
import { radii, sizes } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { useAttachmentUri } from '../hooks/useAttachments';
import type { Attachment } from '../repository';

export const KIND_APPEARANCE = {
  voice: { icon: 'microphone', tone: 'accent' },
  image: { icon: 'image-outline', tone: 'blue' },
  pdf: { icon: 'file-pdf-box', tone: 'red' },
} as const;

export function Thumbnail({ attachment }: { attachment: Attachment }) {
  if (attachment.kind === 'image') return <ImageThumbnail attachment={attachment} />;
  return <IconTile {...KIND_APPEARANCE[attachment.kind]} size={sizes.touchTarget} />;
}

function ImageThumbnail({ attachment }: { attachment: Attachment }) {
  const styles = useStyles();
  const uri = useAttachmentUri(attachment).data;
  if (!uri) return <IconTile {...KIND_APPEARANCE.image} size={sizes.touchTarget} />;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={attachment.id}
      // A copy in the library's disk cache would outlive the attachment.
      cachePolicy="memory"
      style={styles.image}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: (radii.tile * sizes.touchTarget) / sizes.tile,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
