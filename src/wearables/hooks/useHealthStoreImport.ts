import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import { useLocalMutation } from '@/session/localData';

import { readHealthStore, saveImport } from '../healthStoreImport';

export const HEALTH_STORE_IMPORT_KEY = 'healthStoreImport';

export function useHealthStoreImport(): UseMutationResult<void, Error, void> {
  const { healthStore } = useServices();
  const saveMutation = useLocalMutation(saveImport);
  return useMutation({
    mutationKey: [HEALTH_STORE_IMPORT_KEY],
    mutationFn: async () => saveMutation.mutateAsync(await readHealthStore(healthStore)),
  });
}
