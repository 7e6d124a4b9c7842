import { isAxiosError } from 'axios';

import type { Problem } from './generated';

export type { Problem };

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** Returns the problem document of a failed request, or undefined when the body is not one. */
export function getProblem(error: unknown): Problem | undefined {
  if (!isAxiosError<Problem | undefined>(error)) return undefined;
  const body = error.response?.data;
  return typeof body?.errorCode === 'string' ? body : undefined;
}

/** Reports whether the request got no response: no connection, or a timeout. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

/** Returns the text to show to the user for any error. */
export function getErrorMessage(error: unknown): string {
  if (isAxiosError(error) && TIMEOUT_CODES.includes(error.code ?? '')) {
    return 'This is taking too long. Check your connection and try again.';
  }
  if (isNetworkError(error)) return 'No connection. Check your network and try again.';
  return getProblem(error)?.userMessage ?? 'Something went wrong. Please try again.';
}
