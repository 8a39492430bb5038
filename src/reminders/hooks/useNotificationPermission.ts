import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '@/services/notifications';
import { useServices } from '@/services/ServicesContext';

const QUERY_KEY = ['notificationPermission'];

interface PermissionState {
  /** Undefined until it has been read. It is read again on foregrounding. */
  permission: NotificationPermission | undefined;
  requestPermission(): void;
}

export function useNotificationPermission(): PermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: () => notifications.getPermission() });
  const mutation = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
  return { permission: query.data, requestPermission: mutation.mutate };
}
