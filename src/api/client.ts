import type { AxiosError } from 'axios';

import { ApiError } from './errors';
import type { Client } from './generated/client';
import { client } from './generated/client.gen';
import type { ErrorBody } from './generated/types.gen';

const REQUEST_TIMEOUT_MS = 30_000;

/** Points apiClient at apiUrl and makes its requests reject with an ApiError. */
export function configureApiClient(apiUrl: string, apiClient: Client = client): void {
  const baseURL = apiUrl.replace(/\/$/, '');
  apiClient.setConfig({ baseURL, timeout: REQUEST_TIMEOUT_MS, throwOnError: true });
  apiClient.instance.interceptors.response.clear();
  apiClient.instance.interceptors.response.use(null, (error) => Promise.reject(toApiError(error)));
}

export function setAccessToken(token: string | undefined): void {
  client.setConfig({ auth: token });
}

function toApiError({ response, message }: AxiosError<Partial<ErrorBody> | null>): ApiError {
  if (!response) return new ApiError('network', message);
  const { data, status } = response;
  return new ApiError(data?.code ?? 'unknown', data?.message ?? message, status);
}
