import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import type { ConflictView } from '@core/sync/backupViews';
import type { FeatureChange } from '@core/sync/conflictSummary';
import { useFormat } from '@ui/i18n/useFormat';
import { ActionButton, RowGroup, type IconName } from '@ui/kit';
import { spacing, useAppTheme } from '@ui/theme';

import type { SideName } from './conflictSketches';

const FIRST_LINES = 3;
const CHANGES = ['added', 'changed', 'removed'] as const;
const CHANGE_ICONS = { added: 'plus', changed: 'pencil-outline', removed: 'minus' } as const;

interface Props {
  view: ConflictView;
  sideName: SideName;
  /** Of this side's shapes on the map. */
  color: string;
}

/** When one side was saved, and what it did. */
export function ConflictSideCard({ view, sideName, color }: Props): ReactElement {
  const { t } = useTranslation('backup');
  const { dateTime } = useFormat();
  const { colors } = useAppTheme();
  const [expanded, setExpanded] = useState(false);
  const { name, deleted, savedAt, renamed, moved, fieldsChanged, changes } = view[sideName];
  const muted = { color: colors.onSurfaceVariant };

  const totals = CHANGES.filter((change) => changes?.[change]).map((change) =>
    t(`side.totals.${change}`, { number: changes?.[change] }),
  );
  const total = CHANGES.reduce((sum, change) => sum + (changes?.[change] ?? 0), 0);
  const shown = changes?.listed.slice(0, expanded ? undefined : FIRST_LINES) ?? [];
  const detailOf = ({ change, fields }: FeatureChange): string =>
    change === 'changed'
      ? fields.map((field) => t(`side.field.${field}`)).join(', ')
      : t(`side.${change}`);
  const facts = [
    savedAt !== null && dateTime(savedAt),
    changes && t('side.features', { count: changes.featureCount }),
  ].filter(Boolean);

  return (
    <RowGroup>
      <View style={[styles.card, { borderLeftColor: color }]}>
        <View>
          <Text variant="titleMedium" role="heading">
            {t(`side.${sideName}`)}
          </Text>
          {facts.length > 0 && (
            <Text variant="bodyMedium" style={muted}>
              {facts.join(' · ')}
            </Text>
          )}
        </View>
        {totals.length > 0 && <Text variant="labelLarge">{totals.join(' · ')}</Text>}
        {deleted && <Line icon="delete-outline" color={color} text={t('side.deleted')} />}
        {renamed && <Line icon="rename-outline" color={color} text={t('side.renamed', { name })} />}
        {moved && <Line icon="folder-move-outline" color={color} text={t('side.moved')} />}
        {fieldsChanged && <Line icon="form-select" color={color} text={t('side.fieldsChanged')} />}
        {!deleted && !changes && <Line icon="help" color={color} text={t('side.unreadable')} />}
        {shown.map((feature) => (
          <Line
            key={feature.id}
            icon={CHANGE_ICONS[feature.change]}
            color={color}
            text={feature.name || t('side.unnamed')}
            detail={detailOf(feature)}
          />
        ))}
        {total > shown.length &&
          (expanded ? (
            <Text variant="bodyMedium" style={muted}>
              {t('more', { number: total - shown.length })}
            </Text>
          ) : (
            <ActionButton label={t('side.showMore')} onPress={() => setExpanded(true)} />
          ))}
      </View>
    </RowGroup>
  );
}

interface LineProps {
  icon: IconName;
  color: string;
  text: string;
  detail?: string;
}

function Line({ icon, color, text, detail }: LineProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.line}>
      <Icon source={icon} size={20} color={color} />
      <Text variant="bodyMedium" numberOfLines={3} style={styles.text}>
        {text}
        {detail ? <Text style={{ color: colors.onSurfaceVariant }}>{` · ${detail}`}</Text> : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderLeftWidth: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
