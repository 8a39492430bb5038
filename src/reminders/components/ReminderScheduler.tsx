import { OwnDataScope } from '@/session/PatientContext';

import { useProfileTimeZone } from '../hooks/useProfileTimeZone';
import { useReminderResponses } from '../hooks/useReminderResponses';
import { useReminderScheduling } from '../hooks/useReminderScheduling';

/** Runs the signed-in account's own reminders, whichever patient is selected. Mount it once. */
export function ReminderScheduler() {
  return (
    <OwnDataScope>
      <ReminderEffects />
    </OwnDataScope>
  );
}

function ReminderEffects() {
  useProfileTimeZone();
  useReminderScheduling();
  useReminderResponses();
  return null;
}
