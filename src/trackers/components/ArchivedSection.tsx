import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/overlays/toast';
import { Section } from '@/components/Section';
import { updateRecord } from '@/db/records';
import { useLocalMutation } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';

import { getTrackerAppearance } from '../appearance';
import type { Tracker } from '../types';

export function ArchivedSection({ trackers }: { trackers: Tracker[] }) {
  const { t } = useTranslation('trackers');
  const { isSelf } = usePatient();
  const mutation = useLocalMutation((store, trackerId: string) =>
    updateRecord(store, 'trackers', trackerId, { archived: false }),
  );

  function restoreTracker({ id, name }: Tracker) {
    mutation.mutate(id, { onSuccess: () => showToast(t('list.switchedOn', { name })) });
  }

  if (trackers.length === 0) return null;
  return (
    <Section title={t('list.archived')}>
      <ListCard>
        {trackers.map((tracker) => (
          <ListRow
            key={tracker.id}
            leading={<IconTile icon={getTrackerAppearance(tracker).icon} tone="muted" />}
            title={tracker.name}
            onPress={() => router.push(`/trackers/${tracker.id}`)}
            trailing={
              isSelf && (
                <Button
                  label={t('list.restore')}
                  accessibilityLabel={t('list.restoreTracker', { name: tracker.name })}
                  variant="tinted"
                  isCompact
                  onPress={() => restoreTracker(tracker)}
                />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
