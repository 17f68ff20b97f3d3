import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WmsSource } from '@core/wms/wmsSource';
import { attempt } from '@state/noticeStore';
import {
  disableWmsSource,
  enableWmsSource,
  eraseWmsSource,
  setWmsOpacity,
} from '@state/wms/wmsActions';
import { useWmsStore } from '@state/wms/wmsStore';
import { ActionButton, ConfirmDialog, NoteBox, ProgressRow, RowGroup, SwitchRow } from '@ui/kit';
import { spacing } from '@ui/theme';

import { OpacitySlider } from './OpacitySlider';
import { WmsAddressDialog } from './WmsAddressDialog';

export function WmsSourceCard({ source }: { source: WmsSource }): ReactElement {
  const { t } = useTranslation(['wms', 'common']);
  const { id, title, problem, enabled } = source;
  const checking = useWmsStore((state) => state.checking.includes(id));
  const [dialog, setDialog] = useState<'address' | 'delete' | null>(null);
  const { host } = new URL(source.url);
  const name = title ?? host;

  return (
    <RowGroup>
      <View role="group" aria-label={name}>
        <SwitchRow
          label={name}
          description={title === null ? t('noLayer') : host}
          value={enabled}
          disabled={checking}
          onChange={(on) => attempt(() => (on ? enableWmsSource(source) : disableWmsSource(id)))}
        />
        <View style={styles.details}>
          {checking && <ProgressRow label={t('checking')} />}
          {problem && !checking && <NoteBox tone="error" text={t(`problems.${problem}`)} />}
          {enabled && (
            <OpacitySlider
              name={name}
              opacity={source.opacity}
              onChange={(opacity) => attempt(() => setWmsOpacity(id, opacity))}
            />
          )}
        </View>
        <View style={styles.actions}>
          <ActionButton
            label={t('editAddress')}
            disabled={checking}
            onPress={() => setDialog('address')}
          />
          <ActionButton
            destructive
            label={t('common:delete')}
            onPress={() => setDialog('delete')}
          />
        </View>
        {dialog === 'address' && (
          <WmsAddressDialog source={source} onDismiss={() => setDialog(null)} />
        )}
        {dialog === 'delete' && (
          <ConfirmDialog
            destructive
            title={t('deleteTitle', { name })}
            confirmLabel={t('common:delete')}
            onConfirm={() => {
              setDialog(null);
              void attempt(() => eraseWmsSource(id));
            }}
            onDismiss={() => setDialog(null)}
          />
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: spacing.xs,
  },
});
