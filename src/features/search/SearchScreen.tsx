import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { showFoundPlace } from '@state/foundPlaceStore';
import { refreshNames, searchAddresses, useSearchStore } from '@state/searchStore';
import { useFormatters } from '@state/useFormatters';
import { EmptyState, goBack, ListRow, NoteBox, RowGroup } from '@ui/kit';
import { MAX_CONTENT_WIDTH_DP, spacing } from '@ui/theme';

import { AddressResults } from './AddressResults';
import { Footnote } from './Footnote';
import { NameResults } from './NameResults';
import { SearchField } from './SearchField';

function submit(): void {
  const { reading } = useSearchStore.getState();
  if (reading.kind !== 'place') return void searchAddresses();
  showFoundPlace(reading.place);
  goBack();
}

function Results(): ReactElement {
  const { t } = useTranslation('search');
  const format = useFormatters();
  const reading = useSearchStore((state) => state.reading);
  return (
    <ScrollView contentContainerStyle={styles.results} keyboardShouldPersistTaps="handled">
      {reading.kind === 'place' && (
        <RowGroup>
          <ListRow
            icon="crosshairs"
            label={t('goTo')}
            description={format.coordinates(reading.place)}
            onPress={submit}
          />
        </RowGroup>
      )}
      {reading.kind === 'invalid' && (
        <>
          <NoteBox tone="error" text={t('invalid')} style={styles.note} />
          <Footnote text={t('invalidHelp')} />
        </>
      )}
      <NameResults />
      {reading.kind === 'text' && <AddressResults />}
    </ScrollView>
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('search');
  const hasQuery = useSearchStore((state) => state.query !== '');
  // The library may have changed since the last query was typed.
  useEffect(() => void refreshNames(), []);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.column}>
        <SearchField onSubmit={submit} />
        {hasQuery ? (
          <Results />
        ) : (
          <EmptyState
            icon="map-search-outline"
            title={t('intro.title')}
            message={t('intro.body')}
          />
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH_DP, alignSelf: 'center' },
  results: { paddingTop: spacing.xs, paddingBottom: spacing.xl },
  note: { marginHorizontal: spacing.md, marginBottom: spacing.xs },
});
