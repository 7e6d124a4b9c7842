import axios, { isAxiosError } from 'axios';

import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  /** Receives the token that the server refused, which may no longer be the current one. */
  onUnauthorized: (token: string) => void;
}

/** Points the generated API functions at `apiUrl` and authenticates their requests. */
export function configureApiClient({ apiUrl, getToken, onUnauthorized }: ApiClientOptions): void {
  const instance = axios.create({ timeout: REQUEST_TIMEOUT_MS });

  instance.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) {
      const authorization = error.config?.headers.Authorization;
      if (typeof authorization === 'string') onUnauthorized(authorization.replace('Bearer ', ''));
    }
    throw error;
  });

  client.setConfig({ axios: instance, baseURL: apiUrl.replace(/\/+$/, ''), auth: getToken });
}

/** Returns the server's address without a trailing slash. */
export function getApiUrl(): string {
  return client.getConfig().baseURL ?? '';
}
