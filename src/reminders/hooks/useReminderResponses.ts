import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { showToast } from '@/components/overlays/toast';
import { t } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { useLocalMutation } from '@/session/localData';
import { selectPatient } from '@/session/patientSelection';

import { type ReminderData, reminderDataSchema } from '../reminder';
import { takeRemindedDoses } from '../repository';

/** Opens the screen of a pressed reminder, after recording its doses if the user chose that. */
export function useReminderResponses(): void {
  const { notifications } = useServices();
  const { mutate: applyResponse } = useLocalMutation(
    async (store, takenDoses: ReminderData['doses']) => {
      await selectPatient(store, store.accountId);
      return takenDoses && takeRemindedDoses(store, takenDoses, Date.now());
    },
  );

  useEffect(
    () =>
      notifications.subscribeToResponses(({ action, data }) => {
        const reminder = reminderDataSchema.safeParse(data).data;
        if (!reminder) return;
        applyResponse(action === 'taken' ? reminder.doses : undefined, {
          onSuccess(count) {
            openPath(reminder.path);
            if (count !== undefined) showToast(t('reminders:recorded', { count }));
          },
        });
      }),
    [notifications, applyResponse],
  );
}

function openPath(path: string): void {
  // The tabs are at the bottom of the stack. Navigating to one would push a second copy of them.
  const isTab = path === '/' || path === '/trackers';
  if (isTab && router.canDismiss()) router.dismissAll();
  router.navigate(path as Href);
}
