type WaitResult<Value> = { status: 'done'; value: Value } | { status: 'timeout' | 'cancelled' };

/**
 * Waits for a native call that has no timeout or abort support of its own. The call keeps running
 * after a timeout or an abort, so the caller stops it.
 */
export async function waitWithTimeout<Value>(
  operation: Promise<Value>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<WaitResult<Value>> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve, reject) => {
      timer = setTimeout(() => resolve({ status: 'timeout' }), timeoutMs);
      if (signal?.aborted) resolve({ status: 'cancelled' });
      signal?.addEventListener('abort', () => resolve({ status: 'cancelled' }));
      operation.then((value) => resolve({ status: 'done', value }), reject);
    });
  } finally {
    clearTimeout(timer);
  }
}
