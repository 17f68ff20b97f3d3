import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Feature } from '@core/model/feature';
import { readableText } from '@core/text/readableText';
import { FeatureGlyph } from '@features/library/FeatureGlyph';
import { ActionButton } from '@ui/kit';
import { spacing, useAppTheme } from '@ui/theme';

const LONG_NAME_LENGTH = 36;

/** The first six lines, or as much of them as fills about that many on a phone. */
function openingOf(text: string): string {
  return [...text.slice(0, 600).split('\n', 6).join('\n')].slice(0, 280).join('');
}

export function FeatureHeading({
  feature,
  fileName,
}: {
  feature: Feature;
  fileName: string;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [expanded, setExpanded] = useState(false);
  const description = useMemo(
    () => readableText(feature.description).trim(),
    [feature.description],
  );
  const opening = openingOf(description);
  const shortened = !expanded && opening !== description;
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <FeatureGlyph feature={feature} sizeDp={48} />
        <View style={styles.name}>
          <Text
            variant={feature.name.length > LONG_NAME_LENGTH ? 'titleMedium' : 'headlineSmall'}
            role="heading"
            selectable
          >
            {feature.name.trim() || t('library:unnamed')}
          </Text>
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {t(`library:kind.${feature.kind}`)} · {fileName}
          </Text>
        </View>
      </View>
      {description !== '' && (
        <Text variant="bodyLarge" selectable style={{ color: colors.onSurfaceVariant }}>
          {shortened ? `${opening.trimEnd()}…` : description}
        </Text>
      )}
      {shortened && (
        <ActionButton
          label={t('detail:showAll')}
          onPress={() => setExpanded(true)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingHorizontal: spacing.lg },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  more: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginVertical: -spacing.sm },
});
