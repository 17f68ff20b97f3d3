import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Feature } from '@core/model/feature';
import type { GeoFile } from '@core/model/library';
import { openFeatureOnMap, returnToMap } from '@features/library/goToMap';
import { TargetFilePicker } from '@features/library/TargetFilePicker';
import { deleteWithUndo } from '@state/detailActions';
import { editShape } from '@state/drawStore';
import { setVisibility } from '@state/libraryActions';
import { attempt } from '@state/noticeStore';
import { ActionButton, goBack, IconAction, NoteBox, ScreenFrame } from '@ui/kit';
import { spacing } from '@ui/theme';

import { FeatureHeading } from './FeatureHeading';
import { FieldsSection, MeasuresSection, PositionSection } from './FactSections';
import { LookSection } from './LookSection';
import { PhotoSection } from './PhotoSection';

interface Props {
  feature: Feature;
  file: GeoFile;
  onEdit: () => void;
  onMove: (target: GeoFile) => void;
}

export function FeatureOverview({ feature, file, onEdit, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const [moving, setMoving] = useState(false);
  const { editable } = file;
  const isPoint = feature.kind === 'point';

  async function reshape(): Promise<void> {
    await setVisibility(file.id, true);
    await editShape(feature);
    returnToMap();
  }

  async function remove(): Promise<void> {
    goBack();
    await deleteWithUndo(feature);
  }

  const actions = (
    <>
      <IconAction
        icon="map-outline"
        label={t('detail:showOnMap')}
        onPress={() => openFeatureOnMap(feature)}
      />
      {editable && (
        <>
          <IconAction
            icon="file-move-outline"
            label={t('detail:moveToFile')}
            onPress={() => setMoving(true)}
          />
          <IconAction
            icon="trash-can-outline"
            label={t('delete')}
            onPress={() => attempt(remove)}
          />
        </>
      )}
    </>
  );
  const footer = editable && (
    <View style={styles.buttons}>
      <ActionButton
        mode="contained-tonal"
        icon={isPoint ? 'cursor-move' : 'vector-polyline-edit'}
        label={t(isPoint ? 'detail:movePoint' : 'detail:editShape')}
        onPress={() => attempt(reshape)}
        style={styles.button}
      />
      <ActionButton
        mode="contained"
        icon="pencil-outline"
        label={t('edit')}
        onPress={onEdit}
        style={styles.button}
      />
    </View>
  );

  return (
    <ScreenFrame scroll title="" actions={actions} footer={footer}>
      <FeatureHeading feature={feature} fileName={file.name} />
      <MeasuresSection geometry={feature.geometry} />
      <PhotoSection feature={feature} editable={editable} />
      <FieldsSection schema={file.metadataSchema} meta={feature.meta} />
      <PositionSection feature={feature} />
      {editable ? (
        <LookSection feature={feature} />
      ) : (
        <NoteBox icon="lock-outline" text={t('detail:readOnly')} style={styles.note} />
      )}
      {moving && (
        <TargetFilePicker
          title={t('detail:moveToFile')}
          excludeId={file.id}
          onPick={onMove}
          onDismiss={() => setMoving(false)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  note: { marginHorizontal: spacing.md, marginTop: spacing.lg },
});
