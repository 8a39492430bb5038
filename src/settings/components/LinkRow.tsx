import { type Href, router } from 'expo-router';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { Tone } from '@/theme/tokens';

interface LinkRowProps {
  href: Href;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
}

export function LinkRow({ href, icon, tone, ...textProps }: LinkRowProps) {
  return (
    <ListRow
      {...textProps}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => router.push(href)}
    />
  );
}
