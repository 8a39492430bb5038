import type { PropsWithChildren } from 'react';

import { WrapRow } from '@/components/Layout';
import { spacing } from '@/theme/tokens';

/** Badges under the subtitle of a ListRow. */
export function BadgeRow({ children }: PropsWithChildren) {
  return (
    <WrapRow gap="xs" style={{ marginTop: spacing.xs }}>
      {children}
    </WrapRow>
  );
}
