import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLibrary } from '@state/libraryContents';
import { useMapViewStore } from '@state/mapViewStore';
import { useTrackStore } from '@state/recording/trackStore';
import { ActionButton, BottomCard } from '@ui/kit';

/** Says where to begin when no file is shown. It makes way for anything else on the map. */
export function WelcomeCard(): ReactElement | null {
  const { t } = useTranslation('map');
  const [closed, setClosed] = useState(false);
  const hasFiles = useLibrary((library) => library.files.length > 0);
  const empty = useLibrary((library) => !library.files.some((file) => file.visible));
  const idle = useMapViewStore(
    ({ tool, sketches }) => !tool && Object.values(sketches).every((list) => list.length === 0),
  );
  const recording = useTrackStore((track) => track.session !== null);
  if (closed || recording || !empty || !idle) return null;
  return (
    <BottomCard
      title={t('welcome.title')}
      subtitle={t(hasFiles ? 'welcome.allHidden' : 'welcome.message')}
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
