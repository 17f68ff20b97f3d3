import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readCoordinates } from '@core/coordinates/readCoordinates';
import { placeWaypoint, placeWaypointAtFix } from '@state/drawActions';
import { ActionButton, PromptDialog } from '@ui/kit';
import { spacing } from '@ui/theme';

/** The two ways to place a waypoint other than tapping the map. */
export function WaypointSources(): ReactElement {
  const { t } = useTranslation();
  const [locating, setLocating] = useState(false);
  const [typing, setTyping] = useState(false);

  async function placeAtFix(): Promise<void> {
    setLocating(true);
    await placeWaypointAtFix();
    setLocating(false);
  }

  function placeAtText(text: string): void {
    const reading = readCoordinates(text);
    if (reading.kind === 'place') placeWaypoint(reading.place);
  }

  return (
    <View style={styles.row}>
      <ActionButton
        mode="contained-tonal"
        icon="crosshairs-gps"
        label={t('drawing:atMyLocation')}
        busy={locating}
        onPress={placeAtFix}
        style={styles.button}
      />
      <ActionButton
        mode="contained-tonal"
        icon="keyboard-outline"
        label={t('drawing:typeCoordinates')}
        onPress={() => setTyping(true)}
        style={styles.button}
      />
      {typing && (
        <PromptDialog
          title={t('drawing:coordinates.title')}
          label={t('drawing:coordinates.label')}
          confirmLabel={t('drawing:coordinates.confirm')}
          validate={(text) =>
            readCoordinates(text).kind === 'place'
              ? undefined
              : `${t('search:invalid')}. ${t('search:invalidHelp')}`
          }
          onSubmit={placeAtText}
          onDismiss={() => setTyping(false)}
          inputProps={{
            hint: t('drawing:coordinates.examples'),
            autoCorrect: false,
            autoCapitalize: 'characters',
            keyboardType: 'numbers-and-punctuation',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
