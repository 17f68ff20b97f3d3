import { useCallback, useEffect, useState } from 'react';

export type Loaded<Value> =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'ready'; value: Value };

/** Calls `load`, which must be memoised, now and on each `reload`. A late answer is dropped. */
export function useLoaded<Value>(load: () => Promise<Value>): [Loaded<Value>, () => void] {
  const [loaded, setLoaded] = useState<Loaded<Value>>({ status: 'loading' });
  const [round, setRound] = useState(0);
  useEffect(() => {
    let wanted = true;
    load().then(
      (value) => wanted && setLoaded({ status: 'ready', value }),
      (error: unknown) => wanted && setLoaded({ status: 'failed', error }),
    );
    return () => {
      wanted = false;
    };
  }, [load, round]);
  const reload = useCallback(() => {
    setLoaded({ status: 'loading' });
    setRound((count) => count + 1);
  }, []);
  return [loaded, reload];
}
