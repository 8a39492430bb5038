import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { QueryState } from '@/components/states';
import { useLocalQuery } from '@/session/localData';
import { listOrphanedAttachments } from '@/sync/orphanedAttachments';

import { ConflictSection } from './components/ConflictSection';
import { OrphanedFileSection } from './components/OrphanedFileSection';
import { RejectedChangeSection } from './components/RejectedChangeSection';
import { listConflicts, listRejectedChanges } from './repository';

export function ConflictsScreen() {
  const { t } = useTranslation('conflicts');
  const query = useLocalQuery(['changesToReview'], async (store) => ({
    conflicts: await listConflicts(store),
    rejectedChanges: await listRejectedChanges(store),
    orphans: await listOrphanedAttachments(store),
  }));
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryState query={query}>
        {({ conflicts, rejectedChanges, orphans }) => (
          <>
            {conflicts.map((conflict) => (
              <ConflictSection key={conflict.copy.id} conflict={conflict} />
            ))}
            {rejectedChanges.map((change) => (
              <RejectedChangeSection key={change.row.id} change={change} />
            ))}
            {orphans.map((attachment) => (
              <OrphanedFileSection key={attachment.id} attachment={attachment} />
            ))}
            {conflicts.length + rejectedChanges.length + orphans.length === 0 && (
              <EmptyState
                icon="cloud-check-outline"
                tone="green"
                title={t('empty.title')}
                message={t('empty.message')}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
