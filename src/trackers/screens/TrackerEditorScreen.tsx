import { useTranslation } from 'react-i18next';

import { RecordEditor } from '@/records/editor/RecordEditor';
import { usePatient } from '@/session/PatientContext';

import { ReadOnlyScreen } from '../components/ReadOnlyScreen';
import { TrackerFields } from '../editor/TrackerFields';
import { getTrackerValues, trackerSchema } from '../editor/trackerForm';

export function TrackerEditorScreen({ trackerId }: { trackerId?: string }) {
  const { t } = useTranslation('trackers');
  const { isSelf } = usePatient();
  const title = trackerId ? t('edit') : t('create');
  if (!isSelf) return <ReadOnlyScreen title={title} message={t('readOnly.tracker')} />;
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
