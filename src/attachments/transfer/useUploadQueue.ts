import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLocalQuery } from '@/session/localData';
import { useSession } from '@/session/sessionStore';

import { useFileContext } from '../context';
import { listPendingUploads, UploadQueue } from './UploadQueue';

let activeQueue: UploadQueue | null = null;

export function retryUploads(): void {
  void activeQueue?.retryUploads();
}

/** Uploads on mount, whenever a pending row has synced, and on reconnecting. */
export function useUploadQueue(): void {
  const context = useFileContext();
  const isExpired = useSession((session) => session.isExpired);
  const pendingUploads = useLocalQuery(['pendingUploads'], ({ db }) => listPendingUploads(db)).data;

  useEffect(() => {
    if (isExpired) return;
    const queue = new UploadQueue(context);
    activeQueue = queue;
    const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && retryUploads());
    return () => {
      unsubscribe();
      queue.stop();
      activeQueue = null;
    };
  }, [context, isExpired]);

  useEffect(() => {
    if (pendingUploads?.length) void activeQueue?.processUploads();
  }, [context, isExpired, pendingUploads]);
}
