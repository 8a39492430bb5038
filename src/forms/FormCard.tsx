import type { PropsWithChildren } from 'react';

import { Card } from '@/components/Card';
import { spacing } from '@/theme/tokens';

/** A group of related fields. */
export function FormCard({ children }: PropsWithChildren) {
  return <Card style={{ gap: spacing.xl }}>{children}</Card>;
}
