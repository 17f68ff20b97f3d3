import { useRef, useState, type ComponentProps } from 'react';

import { describeError } from '@ui/i18n/describeError';
import type { TextField } from '@ui/kit';

interface FieldForm {
  field: Omit<ComponentProps<typeof TextField>, 'label'>;
  busy: boolean;
  submit(): Promise<void>;
}

/** A form of one uncontrolled field. What `onSubmit` throws shows beside the kept text. */
export function useFieldForm(onSubmit: (text: string) => Promise<void>, initial = ''): FieldForm {
  const typed = useRef(initial);
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function submit(): Promise<void> {
    if (busy) return;
    setBusy(true);
    setError(undefined);
    await onSubmit(typed.current).catch((failure: unknown) => setError(describeError(failure)));
    setBusy(false);
  }

  function onChangeText(text: string): void {
    typed.current = text;
    setError(undefined);
  }

  const field = { defaultValue: initial, error, onChangeText, onSubmitEditing: submit };
  return { field, busy, submit };
}
