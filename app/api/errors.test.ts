import { AxiosError, type AxiosResponse } from 'axios';

import { getErrorMessage, getProblem, isNetworkError } from './errors';

function createResponseError(status: number, data: unknown) {
  const response = { status, data } as AxiosResponse;
  return new AxiosError('Request failed', 'ERR_BAD_RESPONSE', undefined, undefined, response);
}

it('shows the userMessage of a problem document', () => {
  const problem = { errorCode: 'outsideGeofence', userMessage: 'Outside site area' };

  expect(getErrorMessage(createResponseError(422, problem))).toBe('Outside site area');
});

it('does not take the HTML error page of a proxy for a problem document', () => {
  expect(getProblem(createResponseError(502, '<h1>Bad Gateway</h1>'))).toBeUndefined();
});

it('describes a timeout separately from a missing connection', () => {
  expect(getErrorMessage(new AxiosError('timeout', 'ECONNABORTED'))).toMatch(/taking too long/);
  expect(getErrorMessage(new AxiosError('Network Error', 'ERR_NETWORK'))).toMatch(/No connection/);
});

it('does not count a server error as a network error', () => {
  expect(isNetworkError(createResponseError(500, {}))).toBe(false);
});

it('hides the message of a programming error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toMatch(/Something went wrong/);
});
