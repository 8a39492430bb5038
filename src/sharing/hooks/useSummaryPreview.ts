import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';

import { createPreviewLink } from '@/api/generated/sdk.gen';
import type { SummarySelection } from '@/api/generated/types.gen';

import { pushLocalChanges } from '../pushLocalChanges';

/** Opens the summary page through a link of its own, so that no opening is counted. */
export function useSummaryPreview(): UseMutationResult<void, Error, SummarySelection> {
  return useMutation({
    async mutationFn({ areas, rangeFrom, rangeTo }) {
      await pushLocalChanges();
      const { data } = await createPreviewLink({ body: { areas, rangeFrom, rangeTo } });
      await openBrowserAsync(data.url);
    },
  });
}
