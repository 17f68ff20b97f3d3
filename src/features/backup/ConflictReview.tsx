import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ConflictChoice, ConflictView } from '@core/sync/backupViews';
import { MapPreview } from '@features/map/MapPreview';
import { resolveConflict } from '@state/backupActions';
import { showNotice } from '@state/noticeStore';
import { ActionButton, goBack, KeepClear, NoteBox } from '@ui/kit';
import { radius, spacing, useAppTheme } from '@ui/theme';

import { ConflictChoices, MergeNote } from './ConflictChoices';
import { ConflictSideCard } from './ConflictSideCard';
import { SIDE_NAMES, sketchConflict } from './conflictSketches';
import { useBusy } from './useBusy';

const MAP_SHARE = 0.27;

interface Props {
  view: ConflictView;
  /** A side has moved on since it was shown. */
  onOutdated: () => void;
}

export function ConflictReview({ view, onOutdated }: Props): ReactElement {
  const { t } = useTranslation('backup');
  const { tertiary, warning } = useAppTheme().colors;
  const height = useWindowDimensions().height * MAP_SHARE;
  const [choice, setChoice] = useState<ConflictChoice | null>(null);
  const list = useRef<ScrollView>(null);
  const choicesTop = useRef(0);
  const [busy, run] = useBusy();
  const colors = useMemo(() => ({ local: tertiary, remote: warning }), [tertiary, warning]);
  const sketches = useMemo(() => sketchConflict(view, choice, colors), [view, choice, colors]);
  const hasShapes = SIDE_NAMES.some((side) => view[side].changes?.listed.length);

  async function apply(chosen: ConflictChoice): Promise<void> {
    const outcome = await resolveConflict(view, chosen);
    showNotice(`backup:conflict.${outcome}`);
    if (outcome === 'resolved') goBack();
    else onOutdated();
  }

  function showChoice(): void {
    if (choice === 'keepLocal' || choice === 'keepRemote') list.current?.scrollToEnd();
    else if (choice) list.current?.scrollTo({ y: choicesTop.current });
  }

  return (
    <>
      {hasShapes && <MapPreview sketches={sketches} style={[styles.map, { height }]} />}
      {/* The footer takes room from the list, and would hide the row that was just picked. */}
      <ScrollView ref={list} contentContainerStyle={styles.content} onLayout={showChoice}>
        {!view.hasBase && <NoteBox text={t('conflict.noBase')} style={styles.note} />}
        {SIDE_NAMES.map((side) => (
          <ConflictSideCard key={side} view={view} sideName={side} color={colors[side]} />
        ))}
        <View onLayout={({ nativeEvent }) => (choicesTop.current = nativeEvent.layout.y)}>
          <ConflictChoices view={view} choice={choice} disabled={busy} onChoose={setChoice} />
        </View>
      </ScrollView>
      {choice && (
        <KeepClear style={styles.footer}>
          {choice === 'mergeBoth' && view.merge && <MergeNote merge={view.merge} />}
          <ActionButton
            mode="contained"
            label={t(`choice.${choice}.label`)}
            busy={busy}
            onPress={() => run(() => apply(choice))}
          />
        </KeepClear>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { marginHorizontal: spacing.md, marginBottom: spacing.sm, borderRadius: radius.md },
  content: { gap: spacing.sm, paddingBottom: spacing.lg },
  note: { marginHorizontal: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
