import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSceneStore } from '@state/sceneStore';
import { NoteBox, ProgressRow } from '@ui/kit';
import { floatingSurface, radius, spacing, useAppTheme } from '@ui/theme';

/** Says why the map lacks something: no tiles here, or features that are still on their way. */
export function MapStatus({ blank }: { blank: boolean }): ReactElement {
  const { t } = useTranslation('map');
  const theme = useAppTheme();
  const progress = useSceneStore((scene) => scene.progress);
  return (
    <>
      {blank && (
        <NoteBox
          tone="warning"
          icon="cloud-off-outline"
          text={t('noMapData')}
          style={styles.banner}
        />
      )}
      {progress !== null && progress > 0 && progress < 1 && (
        <View style={[styles.loading, floatingSurface(theme)]}>
          <ProgressRow label={t('loading')} fraction={progress} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { maxWidth: '100%' },
  loading: { width: 240, maxWidth: '100%', padding: spacing.md, borderRadius: radius.md },
});
