import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MetaField } from '@core/model/library';
import { removeField } from '@state/fieldEditing';
import { attempt } from '@state/noticeStore';
import { ActionButton, ConfirmDialog, DialogFrame } from '@ui/kit';

interface Props {
  fileId: string;
  field: MetaField;
  valueCount: number;
  onDismiss: () => void;
}

export function DeleteFieldDialog({ fileId, field, valueCount, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t('fields:deleteTitle', { name: field.label });

  function remove(values: 'keep' | 'erase'): void {
    onDismiss();
    void attempt(() => removeField(fileId, field.key, values));
  }

  if (valueCount === 0) {
    return (
      <ConfirmDialog
        destructive
        title={title}
        message={t('fields:noValues')}
        confirmLabel={t('delete')}
        onConfirm={() => remove('keep')}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <DialogFrame
      stacked
      title={title}
      message={t('fields:hasValues', { count: valueCount })}
      onDismiss={onDismiss}
      actions={
        <>
          <ActionButton
            mode="contained"
            label={t('fields:keepValues')}
            onPress={() => remove('keep')}
          />
          <ActionButton
            destructive
            mode="outlined"
            label={t('fields:eraseValues')}
            onPress={() => remove('erase')}
          />
          <ActionButton label={t('cancel')} onPress={onDismiss} />
        </>
      }
    />
  );
}
