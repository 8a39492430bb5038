import type { ComponentProps } from 'react';

import { Screen } from '@/components/screen/Screen';
import { OwnDataScope } from '@/session/PatientContext';

/** Sharing always concerns the account's own data, whichever patient is selected. */
export function OwnDataScreen(props: ComponentProps<typeof Screen>) {
  return (
    <OwnDataScope>
      <Screen {...props} />
    </OwnDataScope>
  );
}
