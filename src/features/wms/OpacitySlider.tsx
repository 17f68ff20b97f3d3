import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { TOUCH_TARGET_DP, useAppTheme } from '@ui/theme';

interface Props {
  name: string;
  opacity: number;
  /** Called when the thumb is let go. */
  onChange: (opacity: number) => void;
}

export function OpacitySlider({ name, opacity, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const storedPercent = Math.round(opacity * 100);
  const [percent, setPercent] = useState(storedPercent);
  return (
    <View>
      <View style={styles.caption}>
        <Text variant="labelLarge" style={{ color: colors.onSurfaceVariant }}>
          {t('wms:opacity')}
        </Text>
        <Text variant="labelLarge">{t('percent', { percent })}</Text>
      </View>
      <Slider
        aria-label={t('wms:opacityOf', { name })}
        aria-valuenow={percent}
        maximumValue={100}
        step={5}
        tapToSeek
        value={storedPercent}
        onValueChange={setPercent}
        onSlidingComplete={(chosen) => onChange(chosen / 100)}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', justifyContent: 'space-between' },
  slider: { height: TOUCH_TARGET_DP },
});
