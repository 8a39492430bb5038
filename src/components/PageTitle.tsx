import type { PropsWithChildren } from 'react';

import { AppText } from './AppText';
import { Column } from './Layout';

interface PageTitleProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
}

/** The large heading at the top of a screen's content. */
export function PageTitle({ title, subtitle, children }: PageTitleProps) {
  return (
    <Column gap="xs">
      <AppText role="heading" aria-level={2} variant="title">
        {title}
      </AppText>
      {!!subtitle && <AppText color="muted">{subtitle}</AppText>}
      {children}
    </Column>
  );
}
