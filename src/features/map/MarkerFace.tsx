import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { builtinNameOf } from '@core/kml/builtinIcons';
import { imageOfIcon } from '@core/model/feature';
import { LABEL_HEIGHT_DP, labelWidthDp, MARKER_DP } from '@core/scene/labels';
import { inkOn } from '@core/scene/paint';
import type { SceneCluster, SceneMarker } from '@core/scene/sceneTypes';
import { useBlobUri } from '@state/useBlobUri';
import { radius, spacing, useAppTheme } from '@ui/theme';

/** A face's middle stands on its position. It leaves room for the ring round a selected marker. */
export const FACE_DP = 40;
const LABEL_TOP_DP = (FACE_DP + MARKER_DP) / 2;
const DOT_DP = 20;
const SHAPE_GLYPHS = { point: null, line: 'vector-polyline', polygon: 'vector-square' } as const;

export function markerHeightDp({ labelled }: SceneMarker): number {
  return labelled ? LABEL_TOP_DP + LABEL_HEIGHT_DP : FACE_DP;
}

interface Props {
  marker: SceneMarker;
  /** Called when an image has arrived, since Android draws a marker from a snapshot. */
  onImageShown?: () => void;
}

export function MarkerFace({ marker, onImageShown }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { kind, color, iconId, name, labelled, selected } = marker;
  const imageUri = useBlobUri(kind === 'point' ? imageOfIcon(iconId) : null);
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  const glyph = SHAPE_GLYPHS[kind] ?? builtinNameOf(iconId);
  const ink = inkOn(color);
  const size = glyph ? MARKER_DP : DOT_DP;
  const width = labelled ? Math.max(FACE_DP, labelWidthDp(name)) : FACE_DP;
  const ring = { borderColor: colors.primary, backgroundColor: colors.surface };

  return (
    <View collapsable={false} style={[styles.column, { width, height: markerHeightDp(marker) }]}>
      <View style={[styles.face, selected && [styles.selected, ring]]}>
        {imageUri && imageUri !== brokenUri ? (
          <Image
            source={{ uri: imageUri }}
            resizeMode="contain"
            fadeDuration={0}
            onLoad={onImageShown}
            onError={() => setBrokenUri(imageUri)}
            style={styles.image}
          />
        ) : (
          <View style={[styles.rim, { backgroundColor: colors.floatShadow }]}>
            <View
              style={[
                styles.disc,
                { width: size, height: size, backgroundColor: color, borderColor: ink },
              ]}
            >
              {glyph && <Icon source={glyph} size={16} color={ink} />}
            </View>
          </View>
        )}
      </View>
      {labelled && (
        <View
          style={[
            styles.label,
            { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          ]}
        >
          <Text variant="labelSmall" numberOfLines={1} allowFontScaling={false}>
            {name}
          </Text>
        </View>
      )}
    </View>
  );
}

export function ClusterFace({ cluster }: { cluster: SceneCluster }): ReactElement {
  const { colors } = useAppTheme();
  const paint = { backgroundColor: colors.surface, borderColor: cluster.color ?? colors.primary };
  return (
    <View collapsable={false} style={[styles.rim, { backgroundColor: colors.floatShadow }]}>
      <View style={[styles.cluster, paint]}>
        <Text variant="labelMedium" allowFontScaling={false} style={styles.count}>
          {cluster.count}
        </Text>
      </View>
    </View>
  );
}

const USER_BLUE = '#1A73E8';

/** The blue dot that every map shows its user as. */
export function UserFace(): ReactElement {
  return (
    <View collapsable={false} style={[styles.face, { backgroundColor: `${USER_BLUE}33` }]}>
      <View
        style={[
          styles.disc,
          styles.user,
          { backgroundColor: USER_BLUE, borderColor: inkOn(USER_BLUE) },
        ]}
      />
    </View>
  );
}

const centred = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
} as const;

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  face: { ...centred, width: FACE_DP, height: FACE_DP },
  selected: { borderWidth: 3 },
  rim: { ...centred, padding: 1 },
  disc: { ...centred, borderWidth: 2 },
  user: { width: 18, height: 18, borderWidth: 3 },
  image: { width: MARKER_DP + 4, height: MARKER_DP + 4 },
  label: {
    ...centred,
    marginTop: LABEL_TOP_DP - FACE_DP,
    height: LABEL_HEIGHT_DP,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.sm,
  },
  cluster: { ...centred, minWidth: 36, height: 36, paddingHorizontal: spacing.xs, borderWidth: 4 },
  count: { fontVariant: ['tabular-nums'] },
});
