import type { PropsWithChildren } from 'react';

import { AppText } from './AppText';
import { Column } from './Layout';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface PageTitleProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
}

/** The large heading at the top of a screen's content. */
export function PageTitle({ title, subtitle, children }: PageTitleProps) {
  const variant = useIsNarrowLayout() ? 'label' : 'title';
  return (
    <Column gap="xs">
      <AppText role="heading" aria-level={2} variant={variant}>
        {title}
      </AppText>
      {!!subtitle && <AppText color="muted">{subtitle}</AppText>}
      {children}
    </Column>
  );
}
