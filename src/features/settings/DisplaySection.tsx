import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { coordinateText } from '@core/coordinates/coordinateText';
import { setPreferences, usePreferences, type Preferences } from '@state/preferencesStore';
import { ActionSheet, ChoiceBar, ListRow, RowGroup, SectionHeading } from '@ui/kit';
import { spacing } from '@ui/theme';

// Each in its own words, so that it can be found from any other.
const LANGUAGE_NAMES: Record<Preferences['language'], string> = {
  en: 'English',
  es: 'Español',
  lt: 'Lietuvių',
  pl: 'Polski',
};
const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Preferences['language'][];

export function DisplaySection(): ReactElement {
  const { t } = useTranslation('settings');
  const { language, units, coordFormat } = usePreferences();
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  return (
    <>
      <SectionHeading title={t('display')} />
      <RowGroup>
        <ListRow
          icon="translate"
          label={t('language')}
          description={LANGUAGE_NAMES[language]}
          endIcon="chevron-right"
          onPress={() => setChoosingLanguage(true)}
        />
        <ChoiceRow
          icon="ruler"
          label={t('units.title')}
          description={t(`units.${units}Hint`)}
          options={[
            { value: 'metric', label: t('units.metric') },
            { value: 'imperial', label: t('units.imperial') },
          ]}
          value={units}
          onChange={(value) => setPreferences({ units: value })}
        />
        <ChoiceRow
          icon="crosshairs"
          label={t('coordinates.title')}
          description={coordinateText({ lat: 54.6872, lon: 25.2798 }, coordFormat)}
          options={[
            { value: 'decimal', label: t('coordinates.decimal') },
            { value: 'dms', label: t('coordinates.dms') },
          ]}
          value={coordFormat}
          onChange={(value) => setPreferences({ coordFormat: value })}
        />
      </RowGroup>
      {choosingLanguage && (
        <ActionSheet
          title={t('language')}
          actions={LANGUAGES.map((code) => ({
            label: LANGUAGE_NAMES[code],
            selected: code === language,
            onPress: () => setPreferences({ language: code }),
          }))}
          onDismiss={() => setChoosingLanguage(false)}
        />
      )}
    </>
  );
}

function ChoiceRow<Value extends string>({
  icon,
  description,
  ...choice
}: ComponentProps<typeof ChoiceBar<Value>> &
  Pick<ComponentProps<typeof ListRow>, 'icon' | 'description'>): ReactElement {
  return (
    <View>
      <ListRow icon={icon} label={choice.label} description={description} />
      <View style={styles.choice}>
        <ChoiceBar {...choice} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
