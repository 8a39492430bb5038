import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TableName } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { QueryState } from '@/components/states';
import type { StoredRecord } from '@/db/tables';
import { useRecord } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';
import { requestSync } from '@/sync/syncStatus';

interface RecordDetailProps<Table extends TableName> {
  table: Table;
  recordId: string;
  title: string;
  editHref: Href;
  /** Defaults to true for the patient and false for a carer. */
  canEdit?: boolean;
  children(record: StoredRecord<Table>): ReactNode;
}

/** The screen that shows a record of any table. */
export function RecordDetail<Table extends TableName>({
  table,
  recordId,
  title,
  editHref,
  canEdit,
  children,
}: RecordDetailProps<Table>) {
  const { t } = useTranslation();
  const { isSelf } = usePatient();
  const query = useRecord(table, recordId);
  return (
    <Screen
      onRefresh={requestSync}
      header={
        <StackHeader title={title}>
          {query.data && (canEdit ?? isSelf) && (
            <IconButton
              icon="pencil-outline"
              label={t('edit')}
              onPress={() => router.push(editHref)}
            />
          )}
        </StackHeader>
      }
    >
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );
}
