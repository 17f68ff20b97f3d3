import { useEffect, useState } from 'react';

import { openAppLibrary } from '@data/library/appLibrary';
import type { Library, LibraryEvent } from '@data/library/libraryHandle';

export interface StoredQuery<Value> {
  /** Undefined until the first answer. An older answer stays while a newer one is read. */
  value: Value | undefined;
  error: unknown;
  retry: () => void;
}

/** Reads from the library, and again after each event that concerns it. Memoise both functions. */
export function useStoredQuery<Value>(
  read: (library: Library) => Promise<Value>,
  concerns: (event: LibraryEvent) => boolean,
): StoredQuery<Value> {
  const [answer, setAnswer] = useState<{ value?: Value; error?: unknown }>({});
  const [round, setRound] = useState(0);

  useEffect(() => {
    let wanted = true;
    let stopListening: (() => void) | undefined;
    openAppLibrary()
      .then(async (library) => {
        if (!wanted) return;
        stopListening = library.events.listen((event) => {
          if (concerns(event)) setRound((last) => last + 1);
        });
        const value = await read(library);
        if (wanted) setAnswer({ value });
      })
      .catch((error: unknown) => {
        if (wanted) setAnswer((last) => ({ ...last, error }));
      });
    return () => {
      wanted = false;
      stopListening?.();
    };
  }, [read, concerns, round]);

  return { value: answer.value, error: answer.error, retry: () => setRound((last) => last + 1) };
}
