import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/session/localData';

import { useFileContext } from '../context';
import { getAttachmentUri } from '../files/localFiles';
import { type Attachment, listAttachments } from '../repository';

export function useAttachments(parentId: string): UseQueryResult<Attachment[]> {
  return useLocalQuery(['attachments', parentId], (store) => listAttachments(store, parentId));
}

/** Downloads the file if necessary. After a failure, it tries again on reconnecting. */
export function useAttachmentUri(attachment: Attachment): UseQueryResult<string> {
  const context = useFileContext();
  return useQuery({
    queryKey: ['attachmentUri', attachment.ownerId, attachment.id, attachment.uploadState],
    queryFn: () => getAttachmentUri(context, attachment),
    // Keeps the image on screen while its upload completes.
    placeholderData: (uri, query) => (query?.queryKey.includes(attachment.id) ? uri : undefined),
    staleTime: Infinity,
    gcTime: 0,
  });
}
