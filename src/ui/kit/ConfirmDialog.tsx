import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from './ActionButton';
import { DialogFrame } from './DialogFrame';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  /** Called on cancelling only: `onConfirm` closes the dialog itself. */
  onDismiss: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  ...dialog
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogFrame
      {...dialog}
      actions={
        <>
          <ActionButton label={cancelLabel ?? t('cancel')} onPress={dialog.onDismiss} />
          <ActionButton
            mode="contained"
            label={confirmLabel}
            destructive={destructive}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
