import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GeoFile } from '@core/model/library';
import { geometryOfTrack } from '@core/recording/trackLine';
import type { TrackSession } from '@core/recording/trackSession';
import { TargetFilePicker } from '@features/library/TargetFilePicker';
import { TargetFileRow } from '@features/library/TargetFileRow';
import { attempt, showNotice } from '@state/noticeStore';
import { discardTrack, saveTrack, useTrackStore } from '@state/recording/trackStore';
import { useTargetFile } from '@state/targetFile';
import { describeError } from '@ui/i18n/describeError';
import { useFormat } from '@ui/i18n/useFormat';
import { ActionButton, ConfirmDialog, DialogFrame, IconAction, NoteBox, TextField } from '@ui/kit';

import { TrackFigures } from './TrackFigures';

interface Props {
  session: TrackSession;
  /** Leaves the recording paused. */
  onDismiss: () => void;
}

export function SaveTrackDialog({ session, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const defaultName = t('recording:defaultName', { when: useFormat().dateTime(session.startedAt) });
  const name = useRef(defaultName);
  const target = useTargetFile();
  const hasLine = useTrackStore(({ segments }) => geometryOfTrack(segments) !== null);
  const [step, setStep] = useState<'form' | 'file' | 'saving' | 'discard'>('form');
  const [error, setError] = useState<string>();

  async function saveTo(file: GeoFile): Promise<void> {
    setStep('saving');
    try {
      await saveTrack(file.id, name.current.trim() || defaultName);
      showNotice('recording:saved', { values: { file: file.name } });
    } catch (failure) {
      setError(describeError(failure));
      setStep('form');
    }
  }

  return (
    <>
      <DialogFrame
        title={t('recording:saveTitle')}
        onDismiss={onDismiss}
        actions={
          <>
            <ActionButton label={t('back')} onPress={onDismiss} />
            <ActionButton
              mode="contained"
              label={t('save')}
              disabled={!hasLine}
              busy={step === 'saving'}
              onPress={() => (target ? saveTo(target) : setStep('file'))}
            />
          </>
        }
      >
        <View style={styles.summary}>
          <TrackFigures session={session} />
          <IconAction
            icon="trash-can-outline"
            label={t('discard')}
            onPress={() => setStep('discard')}
          />
        </View>
        {hasLine ? (
          <>
            <TextField
              label={t('name')}
              defaultValue={defaultName}
              selectTextOnFocus
              onChangeText={(text) => (name.current = text)}
            />
            <TargetFileRow />
          </>
        ) : (
          <NoteBox tone="warning" text={t('recording:errors.tooShort')} />
        )}
        {error ? <NoteBox tone="error" text={error} /> : null}
      </DialogFrame>
      {step === 'file' && <TargetFilePicker onPick={saveTo} onDismiss={() => setStep('form')} />}
      {step === 'discard' && (
        <ConfirmDialog
          destructive
          title={t('recording:discardTitle')}
          message={t('recording:discardMessage')}
          confirmLabel={t('discard')}
          cancelLabel={t('recording:keep')}
          onConfirm={() => attempt(discardTrack).then(() => setStep('form'))}
          onDismiss={() => setStep('form')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { flexDirection: 'row', alignItems: 'center' } });
