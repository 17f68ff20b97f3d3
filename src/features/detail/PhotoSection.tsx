import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text, TouchableRipple } from 'react-native-paper';

import { MAX_PHOTOS, type Feature, type Photo } from '@core/model/feature';
import { StoredImage } from '@features/library/StoredImage';
import { attachPhotos, detachPhoto, type PhotoOrigin } from '@state/detailActions';
import { attempt } from '@state/noticeStore';
import { ActionSheet, ListRow, NoteBox, RowGroup, SectionHeading } from '@ui/kit';
import { radius, spacing, useAppTheme } from '@ui/theme';

import { PhotoPager } from './PhotoPager';
import { useShortList } from './useShortList';

interface Props {
  feature: Feature;
  editable: boolean;
}

export function PhotoSection({ feature, editable }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [choosing, setChoosing] = useState(false);
  const [adding, setAdding] = useState(false);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const { photos } = feature;
  const { shown, moreButton } = useShortList(photos, MAX_PHOTOS);
  const full = photos.length >= MAX_PHOTOS;
  if (!editable && photos.length === 0) return null;

  async function add(origin: PhotoOrigin): Promise<void> {
    setAdding(true);
    await attempt(() => attachPhotos(feature, origin));
    setAdding(false);
  }

  function remove(photo: Photo): void {
    setViewedIndex(null);
    void attempt(() => detachPhoto(feature, photo));
  }

  const addGlyph = adding ? (
    <ActivityIndicator aria-label={t('loading')} size={24} />
  ) : (
    <Icon source="camera-plus-outline" size={24} color={colors.primary} />
  );
  const addTile = (
    <Tile label={t('detail:photos.add')} disabled={adding} onPress={() => setChoosing(true)}>
      <View style={styles.add}>
        {addGlyph}
        <Text variant="labelMedium" style={[styles.centred, { color: colors.primary }]}>
          {t('detail:photos.add')}
        </Text>
      </View>
    </Tile>
  );

  return (
    <>
      <SectionHeading title={t('detail:photos.title')} />
      {photos.length === 0 ? (
        <RowGroup>
          <ListRow
            leading={addGlyph}
            label={t('detail:photos.add')}
            disabled={adding}
            onPress={() => setChoosing(true)}
          />
        </RowGroup>
      ) : (
        <View style={styles.grid}>
          {shown.map(({ blob }, index) => (
            <Tile
              key={blob}
              label={t('detail:photos.numbered', { number: index + 1, total: photos.length })}
              onPress={() => setViewedIndex(index)}
            >
              <StoredImage hash={blob} style={styles.fill} />
            </Tile>
          ))}
          {editable && !full && addTile}
        </View>
      )}
      {moreButton}
      {editable && full && (
        <NoteBox text={t('detail:photos.full', { max: MAX_PHOTOS })} style={styles.note} />
      )}
      {choosing && (
        <ActionSheet
          title={t('detail:photos.add')}
          onDismiss={() => setChoosing(false)}
          actions={[
            {
              icon: 'camera-outline',
              label: t('detail:photos.camera'),
              onPress: () => add('camera'),
            },
            {
              icon: 'image-multiple-outline',
              label: t('detail:photos.gallery'),
              onPress: () => add('gallery'),
            },
          ]}
        />
      )}
      {viewedIndex !== null && (
        <PhotoPager
          photos={photos}
          index={viewedIndex}
          onIndex={setViewedIndex}
          onRemove={editable ? remove : undefined}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
}

interface TileProps {
  label: string;
  disabled?: boolean;
  onPress: () => void;
  children: ReactElement;
}

function Tile({ label, ...touch }: TileProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.cell}>
      <TouchableRipple
        {...touch}
        borderless
        role="button"
        aria-label={label}
        style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm },
  cell: { width: '33.33%', aspectRatio: 1, padding: spacing.xs },
  tile: { flex: 1, borderRadius: radius.sm },
  fill: { flex: 1 },
  add: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  centred: { textAlign: 'center' },
  note: { marginHorizontal: spacing.md, marginTop: spacing.sm },
});
