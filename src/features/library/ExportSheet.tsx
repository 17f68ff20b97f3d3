import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FileFormat, GeoFile } from '@core/model/library';
import {
  exportAs,
  useExportAdvice,
  type Destination,
  type ExportAdvice,
} from '@state/exportActions';
import { ActionButton, BottomSheet, ChoiceBar, ErrorState, LoadingState, NoteBox } from '@ui/kit';
import { spacing } from '@ui/theme';

const FORMATS = (['kml', 'kmz', 'gpx'] as const).map((value) => ({
  value,
  label: value.toUpperCase(),
}));
const KMZ_ONLY = ['photos', 'icons', 'otherFiles'] as const;

interface Props {
  file: GeoFile;
  destination: Destination;
  onDismiss: () => void;
}

export function ExportSheet({ file, destination, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const { value: advice, error, retry } = useExportAdvice(file.id);
  const [chosen, setChosen] = useState<FileFormat>();
  const sharing = destination === 'share';
  const format = chosen ?? advice?.format ?? file.format;
  return (
    <BottomSheet
      title={t(sharing ? 'library:export.shareTitle' : 'library:export.title', { name: file.name })}
      onDismiss={onDismiss}
    >
      {advice ? (
        <View style={styles.body}>
          {/* Notes come and go above the bar, so the controls never move under the thumb. */}
          <FormatNotes file={file} format={format} advice={advice} />
          <ChoiceBar
            label={t('library:export.format')}
            options={FORMATS}
            value={format}
            onChange={setChosen}
          />
          <ActionButton
            mode="contained"
            icon={sharing ? 'share-variant-outline' : 'tray-arrow-up'}
            label={t(sharing ? 'share' : 'library:actions.export')}
            onPress={() => {
              onDismiss();
              void exportAs(file, format, destination);
            }}
          />
        </View>
      ) : error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <LoadingState />
      )}
    </BottomSheet>
  );
}

function FormatNotes(props: {
  file: GeoFile;
  format: FileFormat;
  advice: ExportAdvice;
}): ReactElement {
  const { file, format, advice } = props;
  const { t } = useTranslation();
  if (file.format === 'gpx' && format === 'gpx') {
    return <NoteBox icon="check" text={t('library:export.original')} />;
  }
  const list = KMZ_ONLY.filter((kind) => format !== 'kmz' && advice[kind] > 0)
    .map((kind) => t(`library:export.${kind}`, { count: advice[kind] }))
    .join(', ');
  const losses = [
    file.format === 'gpx' && t('library:export.fromGpx'),
    format === 'gpx' && t('library:export.gpxLoses'),
    list && t('library:export.leftOut', { list }),
  ].filter(Boolean);
  return losses.length > 0 ? (
    <NoteBox tone="warning" text={losses.join(' ')} />
  ) : (
    <NoteBox icon="check" text={t('library:export.whole')} />
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
