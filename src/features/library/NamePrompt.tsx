import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@core/model/library';
import { PromptDialog } from '@ui/kit';

type Props = Omit<ComponentProps<typeof PromptDialog>, 'label' | 'validate'>;

/** Asks for the name of a file or folder. */
export function NamePrompt(props: Props): ReactElement {
  const { t } = useTranslation();
  function findProblem(name: string): string | undefined {
    if (name === '') return t('library:names.required');
    if (name.length > MAX_NAME_LENGTH) return t('library:names.tooLong', { max: MAX_NAME_LENGTH });
    return undefined;
  }
  return <PromptDialog {...props} label={t('name')} validate={findProblem} />;
}
