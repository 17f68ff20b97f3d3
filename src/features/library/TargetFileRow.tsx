import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTargetFile } from '@state/targetFile';

import { ChoiceField } from './ChoiceField';
import { TargetFilePicker } from './TargetFilePicker';

/** The "Save to" field of a form. Read its value with `useTargetFile`. */
export function TargetFileRow(): ReactElement {
  const { t } = useTranslation();
  const file = useTargetFile();
  const [picking, setPicking] = useState(false);
  const close = (): void => setPicking(false);
  return (
    <>
      <ChoiceField
        label={t('library:target.label')}
        value={file?.name}
        placeholder={t('library:target.title')}
        onPress={() => setPicking(true)}
      />
      {picking && <TargetFilePicker onPick={close} onDismiss={close} />}
    </>
  );
}
