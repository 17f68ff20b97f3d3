import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { FeatureListing, FeatureRef } from '@core/model/feature';
import { FeatureGlyph } from '@features/library/FeatureGlyph';
import { useLibraryFile } from '@state/libraryContents';
import { useMapViewStore } from '@state/mapViewStore';
import { BottomSheet, ListRow } from '@ui/kit';

export function openFeature({ fileId, id }: FeatureRef): void {
  useMapViewStore.getState().select({ fileId, id });
  router.push({ pathname: '/feature/[fileId]/[id]', params: { fileId, id } });
}

function ChoiceRow({
  feature,
  onPress,
}: {
  feature: FeatureListing;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('map');
  const file = useLibraryFile(feature.fileId);
  return (
    <ListRow
      label={feature.name || t(`unnamed.${feature.kind}`)}
      description={file?.name}
      leading={<FeatureGlyph feature={feature} />}
      endIcon="chevron-right"
      onPress={onPress}
    />
  );
}

interface Props {
  features: readonly FeatureListing[];
  onDismiss: () => void;
}

/** For a tap on features that overlap, or on a cluster that no zoom would split. */
export function FeatureChooser({ features, onDismiss }: Props): ReactElement {
  const { t } = useTranslation('map');
  return (
    <BottomSheet title={t('here', { count: features.length })} scroll={false} onDismiss={onDismiss}>
      <FlatList
        data={features}
        keyExtractor={({ fileId, id }) => `${fileId}/${id}`}
        renderItem={({ item }) => (
          <ChoiceRow
            feature={item}
            onPress={() => {
              onDismiss();
              openFeature(item);
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
