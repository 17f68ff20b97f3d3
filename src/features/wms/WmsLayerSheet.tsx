import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { searchKeyOf } from '@core/model/names';
import { attempt } from '@state/noticeStore';
import { chooseWmsLayer, closeLayerChoice } from '@state/wms/wmsActions';
import type { LayerChoice } from '@state/wms/wmsStore';
import { BottomSheet, ListRow, TextField } from '@ui/kit';
import { spacing } from '@ui/theme';

/** National services list thousands of layers; a short list needs no search. */
const SEARCH_FROM_LAYERS = 10;

export function WmsLayerSheet({ choice }: { choice: LayerChoice }): ReactElement {
  const { t } = useTranslation('wms');
  return (
    <BottomSheet title={t('chooseLayer')} scroll={false} onDismiss={closeLayerChoice}>
      <LayerList choice={choice} />
    </BottomSheet>
  );
}

function LayerList({ choice }: { choice: LayerChoice }): ReactElement {
  const { t } = useTranslation('wms');
  const [query, setQuery] = useState('');
  const { layers } = choice.catalog;
  const keys = useMemo(
    () => layers.map(({ name, title }) => searchKeyOf(`${title} ${name}`)),
    [layers],
  );
  const sought = searchKeyOf(query.trim());
  const found = layers.filter((_, index) => keys[index]!.includes(sought));
  return (
    <>
      {layers.length >= SEARCH_FROM_LAYERS && (
        <View style={styles.search}>
          <TextField label={t('findLayer')} autoCorrect={false} onChangeText={setQuery} />
        </View>
      )}
      <FlatList
        data={found}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<ListRow label={t('noMatch')} />}
        renderItem={({ item: layer }) => (
          <ListRow
            label={layer.title}
            description={layer.mercatorCode ? (layer.group ?? undefined) : t('layerLacksMercator')}
            disabled={!layer.mercatorCode}
            onPress={() => attempt(() => chooseWmsLayer(choice, layer))}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
