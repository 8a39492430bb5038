import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';

import type { HealthStoreAvailability } from '@/services/healthStore';
import { useServices } from '@/services/ServicesContext';
import { useLocalMutation } from '@/session/localData';
import { useLocalSetting } from '@/session/useLocalSetting';

import {
  HEALTH_STORE_CONNECTION,
  type HealthStoreConnection,
  saveConnection,
} from '../healthStoreImport';
import { HEALTH_STORE_IMPORT_KEY, useHealthStoreImport } from './useHealthStoreImport';

export interface HealthStoreControls {
  availability: HealthStoreAvailability | undefined;
  connection: HealthStoreConnection | undefined;
  isConnecting: boolean;
  isImporting: boolean;
  hasFailed: boolean;
  connect(): void;
  startImport(): void;
  revoke(): void;
}

export function useHealthStoreConnection(): HealthStoreControls {
  const { healthStore } = useServices();
  const availability = useQuery({
    queryKey: ['healthStoreAvailability'],
    queryFn: () => healthStore.getAvailability(),
  });
  const [connection] = useLocalSetting(HEALTH_STORE_CONNECTION);
  const saveMutation = useLocalMutation(saveConnection);
  const importMutation = useHealthStoreImport();
  const connectMutation = useMutation({
    async mutationFn() {
      await healthStore.requestAccess();
      const isDenied = (await healthStore.listPermittedMetrics()).length === 0;
      await saveMutation.mutateAsync({ status: isDenied ? 'denied' : 'connected' });
      if (!isDenied) importMutation.mutate();
    },
  });

  return {
    availability: availability.data,
    connection,
    isConnecting: connectMutation.isPending,
    isImporting: useIsMutating({ mutationKey: [HEALTH_STORE_IMPORT_KEY] }) > 0,
    hasFailed: (connection?.status === 'connected' ? importMutation : connectMutation).isError,
    connect: connectMutation.mutate,
    startImport: importMutation.mutate,
    revoke: () => saveMutation.mutate({ status: 'revoked' }),
  };
}
