import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WmsSource } from '@core/wms/wmsSource';
import { saveWmsAddress } from '@state/wms/wmsActions';
import { PromptDialog } from '@ui/kit';

interface Props {
  /** Left out when adding one. */
  source?: WmsSource;
  onDismiss: () => void;
}

export function WmsAddressDialog({ source, onDismiss }: Props): ReactElement {
  const { t } = useTranslation('wms');
  return (
    <PromptDialog
      title={t(source ? 'editAddress' : 'add')}
      label={t('address')}
      initialValue={source?.url}
      confirmLabel={t('listLayers')}
      inputProps={{
        inputMode: 'url',
        autoCapitalize: 'none',
        autoCorrect: false,
        selectTextOnFocus: false,
        placeholder: 'https://…/wms',
      }}
      onSubmit={(text) => saveWmsAddress(text, source)}
      onDismiss={onDismiss}
    />
  );
}
