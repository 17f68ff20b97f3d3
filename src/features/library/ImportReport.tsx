import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { NOTHING_UNDRAWN, type UndrawnCounts } from '@core/document/documentTypes';
import type { ImportOutcome } from '@state/importActions';
import { describeError } from '@ui/i18n/describeError';
import { ActionButton, DialogFrame } from '@ui/kit';
import { spacing, useAppTheme } from '@ui/theme';

const UNDRAWN_KINDS = Object.keys(NOTHING_UNDRAWN) as (keyof UndrawnCounts)[];

interface Props {
  outcomes: readonly ImportOutcome[];
  onDismiss: () => void;
}

export function ImportReport({ outcomes, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const imported = outcomes.filter((outcome) => 'file' in outcome);
  const refused = outcomes.filter((outcome) => 'error' in outcome);
  return (
    <DialogFrame
      title={t(imported.length > 0 ? 'library:imported.title' : 'library:imported.failedTitle')}
      onDismiss={onDismiss}
      actions={<ActionButton mode="contained" label={t('done')} onPress={onDismiss} />}
    >
      {[...refused, ...imported].map((outcome, index) => (
        <OutcomeRow key={index} outcome={outcome} />
      ))}
    </DialogFrame>
  );
}

function OutcomeRow({ outcome }: { outcome: ImportOutcome }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const failed = 'error' in outcome;
  const list = failed
    ? ''
    : UNDRAWN_KINDS.filter((kind) => outcome.undrawn[kind] > 0)
        .map((kind) => t(`library:undrawn.${kind}`, { count: outcome.undrawn[kind] }))
        .join(', ');
  const muted = { color: colors.onSurfaceVariant };
  return (
    <View style={styles.row}>
      <Icon
        source={failed ? 'alert-circle' : 'check-circle'}
        size={22}
        color={failed ? colors.error : colors.primary}
      />
      <View style={styles.texts}>
        <Text variant="titleSmall">{failed ? outcome.fileName : outcome.file.name}</Text>
        <Text variant="bodyMedium" style={failed ? { color: colors.error } : muted}>
          {failed
            ? describeError(outcome.error)
            : t('library:featureCount', { count: outcome.file.featureCount })}
        </Text>
        {list !== '' && (
          <Text variant="bodyMedium" style={muted}>
            {t('library:imported.undrawn', { list })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
