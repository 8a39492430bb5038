import { focusManager, MutationCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { showDialog } from '@/components/overlays/dialog';
import { t } from '@/i18n';
import { LOCAL_KEY } from '@/session/localData';

export function createQueryClient(): QueryClient {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });

  return new QueryClient({
    // By default TanStack Query pauses while offline, which would stop local reads and writes.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(_error, _input, _context, mutation) {
        if (mutation.options.mutationKey?.[0] !== LOCAL_KEY) return;
        void showDialog({
          title: t('common:saveFailed.title'),
          message: t('common:saveFailed.message'),
          choices: [{ value: 'ok', label: t('common:ok') }],
        });
      },
    }),
  });
}
