import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Photo } from '@core/model/feature';
import { useFormat } from '@ui/i18n/useFormat';
import { IconAction } from '@ui/kit';
import { Overlay } from '@ui/kit/Overlay';
import { spacing } from '@ui/theme';
import { nightTheme } from '@ui/theme/themes';

import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  photos: readonly Photo[];
  index: number;
  onIndex: (index: number) => void;
  onRemove?: (photo: Photo) => void;
  onClose: () => void;
}

/** One photo at a time on the whole screen, always on black. */
export function PhotoPager({
  photos,
  index,
  onIndex,
  onRemove,
  onClose,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const insets = useSafeAreaInsets();
  const photo = photos[index];
  if (!photo) return null;

  const title = t('detail:photos.numbered', { number: index + 1, total: photos.length });
  const turn = (step: number): void => void (photos[index + step] && onIndex(index + step));
  const ground = {
    backgroundColor: nightTheme.colors.scrim,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };
  return (
    <Overlay placement="center" dismissOnBackdrop={false} onDismiss={onClose}>
      <ThemeProvider theme={nightTheme}>
        <StatusBar style="light" />
        <View role="dialog" aria-modal aria-label={title} style={[StyleSheet.absoluteFill, ground]}>
          <View style={styles.bar}>
            <IconAction icon="close" label={t('close')} onPress={onClose} />
            <Text variant="titleMedium" style={styles.fill}>
              {title}
            </Text>
            {onRemove && (
              <IconAction
                icon="trash-can-outline"
                label={t('detail:photos.remove')}
                onPress={() => onRemove(photo)}
              />
            )}
          </View>
          <ZoomablePhoto key={photo.blob} hash={photo.blob} label={title} onSwipe={turn} />
          <View style={styles.bar}>
            <IconAction
              icon="chevron-left"
              label={t('detail:photos.previous')}
              disabled={index === 0}
              onPress={() => turn(-1)}
            />
            <Text variant="bodyMedium" style={[styles.fill, styles.centred]}>
              {photo.takenAt === null ? '' : dateTime(photo.takenAt)}
            </Text>
            <IconAction
              icon="chevron-right"
              label={t('detail:photos.next')}
              disabled={index === photos.length - 1}
              onPress={() => turn(1)}
            />
          </View>
        </View>
      </ThemeProvider>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.xs },
  fill: { flex: 1 },
  centred: { textAlign: 'center' },
});
