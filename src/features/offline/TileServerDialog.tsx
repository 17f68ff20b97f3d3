import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findTileUrlProblem, tidyTileUrl } from '@core/offline/tileServerUrl';
import { setPreferences, usePreferences } from '@state/preferencesStore';
import { PromptDialog } from '@ui/kit';

interface Props {
  onSaved?: () => void;
  onDismiss: () => void;
}

export function TileServerDialog({ onSaved, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const current = usePreferences((preferences) => preferences.offlineTileUrl);
  return (
    <PromptDialog
      title={t('offline:server.title')}
      message={t('offline:server.message')}
      label={t('offline:server.label')}
      initialValue={current}
      confirmLabel={t('save')}
      inputProps={{
        inputMode: 'url',
        autoCapitalize: 'none',
        autoCorrect: false,
        placeholder: 'https://…/{z}/{x}/{y}.png',
      }}
      validate={(text) => {
        const problem = findTileUrlProblem(tidyTileUrl(text));
        return problem ? t(`offline:errors.${problem}`) : undefined;
      }}
      onSubmit={(text) => setPreferences({ offlineTileUrl: tidyTileUrl(text) }).then(onSaved)}
      onDismiss={onDismiss}
    />
  );
}
