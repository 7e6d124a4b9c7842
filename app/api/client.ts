import axios, { isAxiosError } from 'axios';

import type { ClockFormat } from './generated';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  /** Receives the token that the server refused, which may no longer be the current one. */
  onUnauthorized: (token: string) => void;
  /** Decides how the server writes the times inside its text. */
  uses24HourClock: () => boolean;
}

/** Points the generated API functions at `apiUrl` and authenticates their requests. */
export function configureApiClient(options: ApiClientOptions): void {
  const { apiUrl, getToken, onUnauthorized, uses24HourClock } = options;
  const instance = axios.create({ timeout: REQUEST_TIMEOUT_MS });

  instance.interceptors.request.use((config) => {
    const clockFormat: ClockFormat = uses24HourClock() ? '24h' : '12h';
    config.headers.set('Clock-Format', clockFormat);
    return config;
  });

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
