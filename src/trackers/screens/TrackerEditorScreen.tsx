import { useTranslation } from 'react-i18next';

import { RecordEditor } from '@/records/editor/RecordEditor';

import { TrackerFields } from '../editor/TrackerFields';
import { getTrackerValues, trackerSchema } from '../editor/trackerForm';

export function TrackerEditorScreen({ trackerId }: { trackerId?: string }) {
  const { t } = useTranslation('trackers');
  const title = trackerId ? t('edit') : t('create');
  return (
    <RecordEditor
      table="trackers"
      recordId={trackerId}
      title={title}
      schema={trackerSchema}
      getInitialValues={getTrackerValues}
    >
      {({ form, isNew }) => <TrackerFields control={form.control} isNew={isNew} />}
    </RecordEditor>
  );
}
