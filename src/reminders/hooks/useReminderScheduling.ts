import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useServices } from '@/services/ServicesContext';
import { useLocalSetting } from '@/session/useLocalSetting';

import { isDoseReminderId } from '../doseReminders';
import { HAS_REQUESTED_PERMISSION } from '../preferences';
import type { Reminder } from '../reminder';
import type { ReminderPlan } from '../repository';
import { useNotificationPermission } from './useNotificationPermission';
import { useReminderPlan } from './useReminderPlan';

interface ReminderStatus {
  reminders: Reminder[];
  hasFailed: boolean;
}

export const useReminderStatus = create<ReminderStatus>(() => ({
  reminders: [],
  hasFailed: false,
}));

/** Hands each new plan to the phone, and asks for permission when the first reminder is set. */
export function useReminderScheduling(): void {
  const { notifications } = useServices();
  const { data: plan, isError: hasPlanningFailed } = useReminderPlan();
  const { permission, requestPermission } = useNotificationPermission();
  const [hasRequested, setHasRequested] = useLocalSetting(HAS_REQUESTED_PERMISSION);
  const { mutate: applyPlan, isError: hasSchedulingFailed } = useMutation({
    async mutationFn({ reminders, pendingIds }: ReminderPlan) {
      // Permission can be granted some time after the plan was made.
      await notifications.replaceScheduled(reminders.filter(({ fireAt }) => fireAt > Date.now()));
      await notifications.dismissDelivered(
        (id) => isDoseReminderId(id) && !pendingIds.includes(id),
      );
    },
  });

  const isGranted = permission?.isGranted;
  useEffect(() => {
    if (plan && isGranted) applyPlan(plan);
  }, [plan, isGranted, applyPlan]);

  // Otherwise, allowing notifications again in the phone's settings would revive an outdated plan.
  useEffect(() => {
    if (isGranted === false) applyPlan({ reminders: [], pendingIds: [] });
  }, [isGranted, applyPlan]);

  const shouldRequest = !!plan?.reminders.length && isGranted === false && hasRequested === false;
  useEffect(() => {
    if (!shouldRequest) return;
    setHasRequested(true);
    requestPermission();
  }, [shouldRequest, setHasRequested, requestPermission]);

  const hasFailed = hasPlanningFailed || hasSchedulingFailed;
  useEffect(() => {
    useReminderStatus.setState({ hasFailed, ...(plan && { reminders: plan.reminders }) });
  }, [plan, hasFailed]);
}
