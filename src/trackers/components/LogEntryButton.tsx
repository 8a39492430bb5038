import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import { useTrackerAccess } from '../access';
import type { Tracker } from '../types';

/** Renders nothing for an archived tracker, or for a carer who cannot add to it. */
export function LogEntryButton({ tracker, variant }: { tracker: Tracker; variant?: 'tinted' }) {
  const { t } = useTranslation('trackers');
  const { canAddEntry } = useTrackerAccess();
  if (tracker.archived || !canAddEntry(tracker)) return null;
  return (
    <IconButton
      icon="plus"
      variant={variant}
      label={t('log', { name: tracker.name })}
      onPress={() => router.push(`/entries/new?trackerId=${tracker.id}`)}
    />
  );
}
