import type { PropsWithChildren } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { WrapRow } from '@/components/Layout';
import type { Tone } from '@/theme/tokens';

interface HelpCardProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
}

export function HelpCard({ icon, tone, title, children }: HelpCardProps) {
  return (
    <Card>
      <WrapRow gap="md">
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" aria-level={2} variant="section">
          {title}
        </AppText>
      </WrapRow>
      {children}
    </Card>
  );
}
