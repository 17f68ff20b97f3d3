import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLibrary } from '@state/libraryContents';
import { useMapViewStore } from '@state/mapViewStore';
import { useTrackStore } from '@state/recording/trackStore';
import { ActionButton, BottomCard } from '@ui/kit';

/** Tells a new user where to begin. It makes way for anything else that the map is doing. */
export function WelcomeCard(): ReactElement | null {
  const { t } = useTranslation('map');
  const [closed, setClosed] = useState(false);
  const empty = useLibrary((library) => library.files.length === 0);
  const idle = useMapViewStore(
    ({ tool, sketches }) => !tool && Object.values(sketches).every((list) => list.length === 0),
  );
  const recording = useTrackStore((track) => track.session !== null);
  if (closed || recording || !empty || !idle) return null;
  return (
    <BottomCard
      title={t('welcome.title')}
      subtitle={t('welcome.message')}
      onClose={() => setClosed(true)}
    >
      <ActionButton
        mode="contained-tonal"
        icon="folder-open-outline"
        label={t('welcome.action')}
        onPress={() => router.navigate('/library')}
      />
    </BottomCard>
  );
}
