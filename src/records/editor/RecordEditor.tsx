import type { FieldValues } from 'react-hook-form';

import type { TableName } from '@/api/generated/types.gen';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { QueryState } from '@/components/states';
import { usePatient } from '@/session/PatientContext';

import { ReadOnlyScreen } from '../ReadOnlyScreen';
import { RecordForm } from './RecordForm';
import type { RecordEditorProps } from './types';
import { useInitialDraft } from './useInitialDraft';

/** The screen that creates, edits and deletes a record of any table. children are its fields. */
export function RecordEditor<Table extends TableName, Values extends FieldValues>(
  props: RecordEditorProps<Table, Values>,
) {
  const query = useInitialDraft<Table, Values>(props);
  const { isSelf } = usePatient();
  // A carer can write only entries, whose editor checks the grant.
  if (!isSelf && props.table !== 'entries') return <ReadOnlyScreen title={props.title} />;
  if (query.data) {
    return (
      <RecordForm
        key={query.dataUpdatedAt}
        {...props}
        initialDraft={query.data}
        onRestart={query.refetch}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={props.title} dismissal="close" />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
