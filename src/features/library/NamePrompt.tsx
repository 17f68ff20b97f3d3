import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { checkName } from '@core/model/names';
import { PromptDialog } from '@ui/kit';

type Props = Omit<ComponentProps<typeof PromptDialog>, 'label'>;

/** Asks for the name of a file or folder. */
export function NamePrompt({ onSubmit, ...prompt }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PromptDialog {...prompt} label={t('name')} onSubmit={(name) => onSubmit(checkName(name))} />
  );
}
