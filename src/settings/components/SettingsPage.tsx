import type { PropsWithChildren, ReactNode } from 'react';

import { StackHeader } from '@/components/screen/headers';
import { OwnDataScreen } from '@/sharing/components/OwnDataScreen';

interface SettingsPageProps extends PropsWithChildren {
  title: string;
  footer?: ReactNode;
  onDismiss?(): void;
}

export function SettingsPage({ title, onDismiss, ...screenProps }: SettingsPageProps) {
  return (
    <OwnDataScreen header={<StackHeader title={title} onDismiss={onDismiss} />} {...screenProps} />
  );
}
