import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { builtinNameOf } from '@core/kml/builtinIcons';
import { imageOfIcon, type FeatureListing } from '@core/model/feature';
import { inkOn, solidColor } from '@core/scene/paint';
import { radius, useAppTheme } from '@ui/theme';

import { StoredImage } from './StoredImage';

const KIND_GLYPHS = { point: 'map-marker', line: 'vector-polyline', polygon: 'vector-square' };

interface Props {
  feature: Pick<FeatureListing, 'kind' | 'color' | 'iconId'>;
  sizeDp?: number;
}

/** A feature in small: its icon, or else its kind, on its colour. */
export function FeatureGlyph({ feature, sizeDp = 36 }: Props): ReactElement {
  const { colors } = useAppTheme();
  const iconId = feature.kind === 'point' ? feature.iconId : null;
  const image = imageOfIcon(iconId);
  const solid = solidColor(feature.color);
  const inner = Math.round(sizeDp * (image ? 0.72 : 0.56));
  const disc = {
    width: sizeDp,
    height: sizeDp,
    backgroundColor: image ? colors.surfaceVariant : solid,
    borderColor: colors.outlineVariant,
  };
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      {image ? (
        <StoredImage hash={image} contentFit="contain" style={{ width: inner, height: inner }} />
      ) : (
        <Icon
          source={builtinNameOf(iconId) ?? KIND_GLYPHS[feature.kind]}
          size={inner}
          color={inkOn(solid)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
