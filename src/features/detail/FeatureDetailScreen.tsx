import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Feature } from '@core/model/feature';
import type { GeoFile, MetaField } from '@core/model/library';
import { moveToFile, useStoredFeature } from '@state/detailActions';
import { useLibraryFile } from '@state/libraryContents';
import { attempt } from '@state/noticeStore';
import { ActionButton, EmptyState, ErrorState, goBack, LoadingState, ScreenFrame } from '@ui/kit';

import { FeatureForm } from './FeatureForm';
import { FeatureOverview } from './FeatureOverview';

export function FeatureDetailScreen(): ReactElement {
  const { fileId, id } = useLocalSearchParams<{ fileId: string; id: string }>();
  return <FeatureDetail key={`${fileId}/${id}`} fileId={fileId} id={id} />;
}

function FeatureDetail({ fileId, id }: { fileId: string; id: string }): ReactElement {
  const { t } = useTranslation();
  const file = useLibraryFile(fileId);
  const { value: feature, error, retry } = useStoredFeature({ fileId, id });
  // The form keeps the feature as it was opened, so that a sync cannot pull it from under the user.
  const [editing, setEditing] = useState<{ feature: Feature; schema: MetaField[] }>();
  const [moving, setMoving] = useState(false);

  async function move(target: GeoFile): Promise<void> {
    setMoving(true);
    const moved = await attempt(() => moveToFile({ fileId, id }, target));
    if (moved) router.setParams({ ...moved });
    else setMoving(false);
  }

  if (editing) return <FeatureForm {...editing} onClose={() => setEditing(undefined)} />;
  if (feature && file && !error && !moving) {
    return (
      <FeatureOverview
        feature={feature}
        file={file}
        onMove={move}
        onEdit={() => setEditing({ feature, schema: file.metadataSchema })}
      />
    );
  }
  return (
    <ScreenFrame title="">
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : feature === undefined || moving ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="map-marker-off-outline"
          title={t('detail:goneTitle')}
          message={t('detail:goneMessage')}
        >
          <ActionButton mode="contained" label={t('close')} onPress={goBack} />
        </EmptyState>
      )}
    </ScreenFrame>
  );
}
