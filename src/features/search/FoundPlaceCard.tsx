import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeatureRef } from '@core/model/feature';
import { dismissFoundPlace, saveFoundPlace, useFoundPlace } from '@state/foundPlaceStore';
import { useMapViewStore } from '@state/mapViewStore';
import { useFormatters } from '@state/useFormatters';
import { ActionButton, BottomCard } from '@ui/kit';
import { spacing } from '@ui/theme';

/** The card goes, since the feature may be renamed, moved or deleted there. */
function openDetails({ fileId, id }: FeatureRef): void {
  dismissFoundPlace();
  router.push({ pathname: '/feature/[fileId]/[id]', params: { fileId, id } });
}

export function FoundPlaceCard(): ReactElement | null {
  const { t } = useTranslation('search');
  const format = useFormatters();
  const found = useFoundPlace((state) => state.found);
  const isToolOpen = useMapViewStore((state) => state.tool !== null);
  if (!found || isToolOpen) return null;

  const { name, detail, feature } = found;
  const coordinates = format.coordinates(found.place);
  return (
    <BottomCard
      title={name || coordinates}
      subtitle={name && [detail, coordinates].filter(Boolean).join('\n')}
      onClose={dismissFoundPlace}
    >
      <View style={styles.actions}>
        {feature && (
          <ActionButton
            mode="contained"
            label={t('openDetails')}
            onPress={() => openDetails(feature)}
            style={styles.button}
          />
        )}
        <ActionButton
          mode={feature ? 'contained-tonal' : 'contained'}
          icon="map-marker-plus-outline"
          label={t('saveAsWaypoint')}
          onPress={() => saveFoundPlace(found)}
          style={styles.button}
        />
      </View>
    </BottomCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
