import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { useEffect } from 'react';

import {
  connectFitbit,
  disconnectFitbit,
  getFitbitStatus,
  requestFitbitImport,
  startFitbitAuthorisation,
} from '@/api/generated/sdk.gen';
import type { FitbitConsent, FitbitStatus } from '@/api/generated/types.gen';

const POLL_INTERVAL_MS = 2_000;

export interface FitbitControls {
  status: UseQueryResult<FitbitStatus>;
  isPending: boolean;
  /** Why the latest action failed, or null. */
  error: unknown;
  connect(): void;
  startImport(): void;
  revoke(): void;
}

export function useFitbitConnection(): FitbitControls {
  const status = useQuery({
    queryKey: ['fitbitStatus'],
    queryFn: async () => (await getFitbitStatus()).data,
    refetchInterval: ({ state }) =>
      state.data?.connection?.importState === 'importing' && POLL_INTERVAL_MS,
  });
  // One mutation runs every action, so that starting one clears the error of the last.
  const { mutate, isPending, error } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onSettled: () => status.refetch(),
  });

  const { code, state } = useLocalSearchParams<Partial<FitbitConsent>>();
  useEffect(() => {
    if (code && state) mutate(() => connectFitbit({ body: { code, state } }));
  }, [code, state, mutate]);

  return {
    status,
    isPending,
    error,
    connect: () => mutate(requestConsent),
    startImport: () => mutate(requestFitbitImport),
    revoke: () => mutate(disconnectFitbit),
  };
}

/**
 * Puts Google's response in the route's parameters. Android also delivers it there as a deep
 * link, even if the app was terminated while the browser was open.
 */
async function requestConsent(): Promise<void> {
  const { data } = await startFitbitAuthorisation();
  const result = await openAuthSessionAsync(data.url, createURL('connections'));
  if (result.type !== 'success') return;
  router.setParams(Object.fromEntries(new URL(result.url).searchParams));
}
