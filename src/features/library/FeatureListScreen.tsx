import { router, useLocalSearchParams } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { FeatureListing } from '@core/model/feature';
import type { GeoFile } from '@core/model/library';
import { useLibraryFile } from '@state/libraryContents';
import { chooseTargetFile } from '@state/targetFile';
import { useFeatureList } from '@state/useFeatureList';
import {
  ActionButton,
  EmptyState,
  ErrorState,
  goBack,
  IconAction,
  ListRow,
  LoadingState,
  ScreenFrame,
} from '@ui/kit';

import { FeatureGlyph } from './FeatureGlyph';
import { openFeatureOnMap, openFileOnMap } from './goToMap';
import { useFileSummary } from './useFileSummary';

export function FeatureListScreen(): ReactElement {
  const { t } = useTranslation();
  const file = useLibraryFile(useLocalSearchParams<{ id: string }>().id);
  const summarise = useFileSummary();
  if (!file) {
    return (
      <ScreenFrame title={t('library:title')}>
        <EmptyState
          icon="file-hidden"
          title={t('library:list.goneTitle')}
          message={t('library:list.goneMessage')}
        >
          <ActionButton mode="contained" label={t('close')} onPress={goBack} />
        </EmptyState>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title={file.name}
      subtitle={summarise(file)}
      actions={
        <IconAction
          icon="map-outline"
          label={t('detail:showOnMap')}
          onPress={() => openFileOnMap(file.id)}
        />
      }
    >
      <FeatureRows key={file.id} file={file} />
    </ScreenFrame>
  );
}

function FeatureRows({ file }: { file: GeoFile }): ReactElement {
  const { t } = useTranslation();
  const { value: rows, error, retry, loadMore } = useFeatureList(file.id);
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!rows) return <LoadingState />;
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="map-marker-plus-outline"
        title={t('library:list.emptyTitle')}
        message={file.editable ? t('library:list.emptyMessage') : undefined}
      >
        <ActionButton
          mode="contained"
          label={t('library:list.openMap')}
          onPress={() => {
            if (file.editable) chooseTargetFile(file.id);
            void openFileOnMap(file.id);
          }}
        />
      </EmptyState>
    );
  }
  return (
    <FlatList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <FeatureRow feature={item} />}
      initialNumToRender={15}
      windowSize={9}
      onEndReached={loadMore}
    />
  );
}

const FeatureRow = memo(function FeatureRow({ feature }: { feature: FeatureListing }) {
  const { t } = useTranslation();
  const name = feature.name.trim() || t('library:unnamed');
  return (
    <ListRow
      leading={<FeatureGlyph feature={feature} />}
      label={name}
      description={t(`library:kind.${feature.kind}`)}
      onPress={() => openFeatureOnMap(feature)}
      trailing={
        <IconAction
          icon="information-outline"
          label={t('library:list.details', { name })}
          onPress={() => router.push(`/feature/${feature.fileId}/${feature.id}`)}
        />
      }
    />
  );
});
