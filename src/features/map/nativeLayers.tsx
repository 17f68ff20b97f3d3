import { memo, useEffect, useReducer, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  Marker,
  Polygon,
  Polyline,
  UrlTile,
  WMSTile,
  type LatLng,
  type MapMarker,
} from 'react-native-maps';

import { wrapLongitude } from '@core/geometry/longitude';
import { CASING_DP } from '@core/scene/paint';
import type { ScenePath, SceneShape } from '@core/scene/sceneTypes';
import type { TileLayer } from '@core/tiles/tileLayer';

import type { PinProps } from './mapCanvasProps';

const TILE_MAX_AGE_S = 7 * 24 * 3600;
/** Android measures dashes in pixels, iOS in points. */
const DASHES = Platform.select({ android: [24, 18], default: [8, 8] });

export function NativePin({
  position,
  label,
  layer,
  overhang,
  renderFace,
}: PinProps): ReactElement {
  const marker = useRef<MapMarker>(null);
  // Android shows a snapshot of the face. Taking one on every frame is what makes its maps slow.
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (Platform.OS === 'android') marker.current?.redraw();
  });
  const { heightDp, belowDp } = overhang ?? { heightDp: 1, belowDp: 0 };
  return (
    <Marker
      ref={marker}
      coordinate={{ latitude: position.lat, longitude: position.lon }}
      accessibilityLabel={label}
      anchor={{ x: 0.5, y: (heightDp - belowDp) / 2 / heightDp }}
      centerOffset={{ x: 0, y: belowDp / 2 }}
      zIndex={layer + 1}
      tracksViewChanges={false}
      onLayout={() => redraw()}
    >
      {renderFace(redraw)}
    </Marker>
  );
}

function coordinatesOf(path: ScenePath): LatLng[] {
  const coordinates: LatLng[] = [];
  for (let at = 0; at < path.length; at += 2) {
    coordinates.push({ longitude: wrapLongitude(path[at]!), latitude: path[at + 1]! });
  }
  return coordinates;
}

export const NativeShape = memo(function NativeShape({
  shape,
}: {
  shape: SceneShape;
}): ReactElement {
  const { kind, strokeColor, strokeWidthDp, casingColor, fillColor } = shape;
  const coordinates = coordinatesOf(shape.path);
  const holes = shape.holes.map(coordinatesOf);
  const draw = (stroke: string, width: number, fill: string) => {
    const common = {
      coordinates,
      strokeColor: stroke,
      strokeWidth: width,
      lineJoin: 'round',
    } as const;
    return kind === 'polygon' ? (
      <Polygon {...common} holes={holes} fillColor={fill} />
    ) : (
      <Polyline {...common} {...(shape.dashed && { lineCap: 'butt', lineDashPattern: DASHES })} />
    );
  };
  // Both maps draw what was added last on top, so a new casing brings a new stroke with it.
  return casingColor ? (
    <>
      {draw(casingColor, strokeWidthDp + CASING_DP, 'transparent')}
      {draw(strokeColor, strokeWidthDp, fillColor)}
    </>
  ) : (
    draw(strokeColor, strokeWidthDp, fillColor)
  );
});

interface TileProps {
  layer: TileLayer;
  /** Negative, because Android's polygons are always at 0. */
  zIndex: number;
  /** Hides Apple's map. Google's is hidden by its map type. */
  isGround: boolean;
}

export function NativeTiles({ layer, zIndex, isGround }: TileProps): ReactElement {
  if (layer.kind === 'wms') {
    return (
      <WMSTile
        urlTemplate={layer.urlTemplate}
        opacity={layer.opacity}
        tileSize={256}
        zIndex={zIndex}
      />
    );
  }
  const source =
    layer.kind === 'url'
      ? {
          urlTemplate: layer.urlTemplate,
          ...(layer.cacheDirectory && {
            tileCachePath: layer.cacheDirectory,
            tileCacheMaxAge: TILE_MAX_AGE_S,
          }),
        }
      : {
          urlTemplate: `${layer.directory.replace(/\/$/, '')}/{z}/{x}/{y}`,
          tileCachePath: layer.directory,
          offlineMode: true,
        };
  return (
    <UrlTile
      {...source}
      maximumNativeZ={layer.maxZoom}
      tileSize={256}
      shouldReplaceMapContent={isGround}
      zIndex={zIndex}
    />
  );
}
