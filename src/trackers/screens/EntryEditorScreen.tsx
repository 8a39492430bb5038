import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { QueryState } from '@/components/states';
import { useRecord, useStore } from '@/session/localData';

import { EntryEditor } from '../entries/EntryEditor';
import { getEntryWithTracker } from '../repository';

export function NewEntryScreen({ trackerId }: { trackerId: string }) {
  const query = useRecord('trackers', trackerId);
  if (!query.data) return <PendingEditor query={query} />;
  return <EntryEditor key={trackerId} tracker={query.data} />;
}

export function EditEntryScreen({ entryId }: { entryId: string }) {
  const store = useStore();
  // Not a local query: the editor must stay mounted if the entry is deleted while it is open.
  const query = useQuery({
    queryKey: ['editedEntry', entryId],
    queryFn: () => getEntryWithTracker(store, entryId),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (!query.data) return <PendingEditor query={query} />;
  return <EntryEditor {...query.data} />;
}

function PendingEditor({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation('trackers');
  return (
    <Screen header={<StackHeader title={t('entry.title')} dismissal="close" />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
