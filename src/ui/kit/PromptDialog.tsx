import { useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../i18n/describeError';
import { ActionButton } from './ActionButton';
import { DialogFrame } from './DialogFrame';
import { TextField } from './TextField';

interface Props {
  title: string;
  message?: string;
  label: string;
  initialValue?: string;
  confirmLabel: string;
  /** Returns what is wrong with the text, if anything. */
  validate?: (text: string) => string | undefined;
  /** The dialog closes when this succeeds. If it throws, the error shows beside the kept text. */
  onSubmit: (text: string) => unknown;
  onDismiss: () => void;
  inputProps?: Partial<ComponentProps<typeof TextField>>;
}

/** Asks for one line of text, which it trims. */
export function PromptDialog({
  label,
  initialValue = '',
  confirmLabel,
  validate,
  onSubmit,
  inputProps,
  ...dialog
}: Props): ReactElement {
  const { t } = useTranslation();
  const typed = useRef(initialValue);
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function submit(): Promise<void> {
    const text = typed.current.trim();
    const problem = validate?.(text);
    setError(problem);
    if (problem || busy) return;
    setBusy(true);
    try {
      await onSubmit(text);
      dialog.onDismiss();
    } catch (failure) {
      setError(describeError(failure));
    }
    setBusy(false);
  }

  return (
    <DialogFrame
      {...dialog}
      actions={
        <>
          <ActionButton label={t('cancel')} onPress={dialog.onDismiss} />
          <ActionButton mode="contained" label={confirmLabel} busy={busy} onPress={submit} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        {...inputProps}
        label={label}
        defaultValue={initialValue}
        error={error}
        onChangeText={(text) => {
          typed.current = text;
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
    </DialogFrame>
  );
}
