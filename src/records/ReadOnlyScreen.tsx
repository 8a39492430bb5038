import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';

/** Replaces a screen whose changes a carer's grant does not allow. */
export function ReadOnlyScreen({ title, message }: { title: string; message?: string }) {
  const { t } = useTranslation('records');
  return (
    <Screen header={<StackHeader title={title} dismissal="close" />}>
      <EmptyState
        icon="lock-outline"
        tone="muted"
        title={t('readOnly.title')}
        message={message ?? t('readOnly.message')}
      />
    </Screen>
  );
}
