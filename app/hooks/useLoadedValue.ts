import { useEffect, useEffectEvent, useState } from 'react';

/** Runs `loadValue` once on mount. Returns undefined until it resolves, and throws if it rejects. */
export function useLoadedValue<Value>(loadValue: () => Promise<Value>): Value | undefined {
  const [result, setResult] = useState<{ value?: Value; error?: unknown }>({});
  const startLoading = useEffectEvent(loadValue);

  useEffect(() => {
    startLoading().then(
      (value) => setResult({ value }),
      (error: unknown) => setResult({ error }),
    );
  }, []);

  if (result.error) throw result.error;
  return result.value;
}
