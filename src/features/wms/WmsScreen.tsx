import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWmsStore } from '@state/wms/wmsStore';
import { ActionButton, EmptyState, LoadingState, ScreenFrame } from '@ui/kit';
import { spacing } from '@ui/theme';

import { WmsAddressDialog } from './WmsAddressDialog';
import { WmsLayerSheet } from './WmsLayerSheet';
import { WmsSourceCard } from './WmsSourceCard';

export function WmsScreen(): ReactElement {
  const { t } = useTranslation('wms');
  const sources = useWmsStore((state) => state.sources);
  const choice = useWmsStore((state) => state.choice);
  const [adding, setAdding] = useState(false);
  return (
    <ScreenFrame
      scroll
      title={t('title')}
      footer={
        <ActionButton
          mode="contained"
          icon="plus"
          label={t('add')}
          onPress={() => setAdding(true)}
        />
      }
    >
      {!sources && <LoadingState />}
      {sources?.length === 0 && (
        <EmptyState icon="layers-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
      <View style={styles.cards}>
        {sources?.map((source) => (
          <WmsSourceCard key={source.id} source={source} />
        ))}
      </View>
      {adding && <WmsAddressDialog onDismiss={() => setAdding(false)} />}
      {choice && <WmsLayerSheet choice={choice} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
