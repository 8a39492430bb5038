import type { SyncApi } from '@/services/syncApi';

import { getRetryDelayMs } from './backoff';
import type { Client } from './generated/client';
import { client as defaultClient } from './generated/client.gen';
import { listPeople, pullRows, pushRows } from './generated/sdk.gen';

const TOKEN_REFUSED_CLOSE_CODE = 1008;

export function createHttpSyncApi(client: Client = defaultClient): SyncApi {
  return {
    pushRows: async (patientId, rows) =>
      (await pushRows({ client, body: { patientId, rows } })).data,
    pullRows: async (patientId, since) =>
      (await pullRows({ client, query: { patientId, since } })).data,
    listPeople: async () => (await listPeople({ client })).data,
    subscribeToChanges(token, onChange) {
      const httpUrl = `${client.getConfig().baseURL}/sync/live`;
      return openLiveSocket(httpUrl.replace(/^http/, 'ws'), token, onChange);
    },
  };
}

/** Keeps a WebSocket to url open until the returned function is called. */
function openLiveSocket(url: string, token: string, onMessage: () => void): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = () => {
      failureCount = 0;
      onMessage();
    };
    socket.onclose = ({ code }) => {
      // The sync that this starts learns whether the session expired or the account was deleted.
      if (code === TOKEN_REFUSED_CLOSE_CODE) onMessage();
      failureCount += 1;
      reconnectTimer = setTimeout(connectSocket, getRetryDelayMs(failureCount));
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
