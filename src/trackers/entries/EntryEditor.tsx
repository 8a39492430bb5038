import { useTranslation } from 'react-i18next';

import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';
import { RecordAttachments } from '@/questions/components/RecordAttachments';
import { RecordEditor } from '@/records/editor/RecordEditor';
import { ReadOnlyScreen } from '@/records/ReadOnlyScreen';

import { useTrackerAccess } from '../access';
import { SeizureDetailFields, SeizureDurationField } from '../seizures/SeizureFields';
import { StartTimerCard } from '../seizures/StartTimerCard';
import type { Entry, Tracker } from '../types';
import { AnswerField } from './AnswerField';
import { createEntrySchema, getEntryValues } from './entryForm';
import { DraftTimeNotice, EntryTimeFields } from './EntryTimeFields';

interface EntryEditorProps {
  tracker: Tracker;
  /** Absent for a new entry. */
  entry?: Entry;
}

export function EntryEditor({ tracker, entry }: EntryEditorProps) {
  const { t } = useTranslation('trackers');
  const { canAddEntry, canEditEntry } = useTrackerAccess();
  const title = entry ? t('entry.editTitle') : tracker.name;
  const isSeizure = tracker.builtIn === 'seizure';

  if (entry ? !canEditEntry(tracker, entry) : !canAddEntry(tracker)) {
    return (
      <ReadOnlyScreen
        title={title}
        message={entry ? t('readOnly.entry') : t('readOnly.newEntry')}
      />
    );
  }
  return (
    <RecordEditor
      table="entries"
      recordId={entry?.id}
      draftKey={tracker.id}
      title={title}
      deleteTitle={t('entry.deleteTitle')}
      schema={createEntrySchema(tracker)}
      getInitialValues={getEntryValues}
    >
      {({ form, recordId, isNew }) => (
        <>
          {isNew && isSeizure && <StartTimerCard trackerId={tracker.id} />}
          {isNew && <DraftTimeNotice control={form.control} />}
          <FormCard>
            {isSeizure ? (
              <SeizureDurationField form={form} />
            ) : (
              <AnswerField control={form.control} tracker={tracker} />
            )}
          </FormCard>
          <FormCard>
            <EntryTimeFields control={form.control} isNew={isNew} />
          </FormCard>
          <FormCard>
            {isSeizure && <SeizureDetailFields control={form.control} />}
            <TextField
              control={form.control}
              name="note"
              label={t('entry.note')}
              isOptional
              multiline
            />
          </FormCard>
          <RecordAttachments parentType="entry" parentId={recordId} canEdit isDraft={isNew} />
        </>
      )}
    </RecordEditor>
  );
}
