import { Fragment, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type LatLng, type Region } from 'react-native-maps';

import { regionOfViewport, viewportOfRegion } from '@core/scene/region';
import type { MapCamera, ViewSize } from '@core/scene/viewport';

import { CAMERA_MOVE_MS, type MapCanvasProps } from './mapCanvasProps';
import { NativePin, NativeShape, NativeTiles } from './nativeLayers';
import { ScenePins } from './ScenePins';

const MAP_TYPES = { road: 'standard', satellite: 'satellite', hybrid: 'hybrid' } as const;
/** iOS can report a tap on a marker again as a tap on the map, once no double tap follows. */
const TAP_ECHO_MS = 500;

function googleCameraOf({ center, zoom }: MapCamera) {
  return { center: { latitude: center.lat, longitude: center.lon }, zoom, heading: 0, pitch: 0 };
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const [size, setSize] = useState<ViewSize | null>(null);
  return (
    <View
      testID="map-frame"
      style={StyleSheet.absoluteFill}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => width > 0 && height > 0 && setSize({ width, height })}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

function SizedMap({
  size,
  camera,
  scene,
  tileLayers,
  platformMap,
  ...props
}: MapCanvasProps & { size: ViewSize }): ReactElement {
  const isApple = Platform.OS === 'ios';
  const map = useRef<MapView>(null);
  const [opening] = useState({ ...camera, ...size });
  const [ready, setReady] = useState(false);
  const shown = useRef({ ordered: camera, resting: camera, moves: 0, markerTapTime: 0 });

  const moveTo = useEffectEvent((next: MapCamera) => {
    if (next === shown.current.ordered) return;
    shown.current.ordered = next;
    if (isApple)
      map.current?.animateToRegion(regionOfViewport({ ...next, ...size }), CAMERA_MOVE_MS);
    else map.current?.animateCamera(googleCameraOf(next), { duration: CAMERA_MOVE_MS });
  });
  useEffect(() => {
    if (ready) moveTo(camera);
  }, [camera, ready]);

  // Neither map is sure to report its region when it opens or changes size.
  const reportSize = useEffectEvent((next: ViewSize) =>
    props.onViewportChange({ ...shown.current.resting, ...next }, true),
  );
  useEffect(() => reportSize(size), [size]);

  const reportRegion = (region: Region, settled: boolean) => {
    const viewport = viewportOfRegion(region, size, isApple ? 'apple' : 'google');
    const move = ++shown.current.moves;
    if (!viewport) return;
    const report = (exact = viewport) => {
      if (move !== shown.current.moves) return;
      shown.current.resting = exact;
      props.onViewportChange(exact, settled);
    };
    if (!settled || !isApple) return report();
    // Apple centres its region in the safe area, not in the view.
    map.current?.coordinateForPoint({ x: size.width / 2, y: size.height / 2 }).then(
      ({ longitude, latitude }) =>
        report({ ...viewport, center: { lon: longitude, lat: latitude } }),
      () => report(),
    );
  };

  const tap = ({ longitude, latitude }: LatLng) => props.onTap?.({ lon: longitude, lat: latitude });

  return (
    <MapView
      ref={map}
      accessibilityLabel={props.label}
      style={StyleSheet.absoluteFill}
      {...(isApple
        ? { initialRegion: regionOfViewport(opening) }
        : { initialCamera: googleCameraOf(opening) })}
      mapType={platformMap ? MAP_TYPES[platformMap] : isApple ? 'standard' : 'none'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      onMapReady={() => setReady(true)}
      onRegionChange={(region) => reportRegion(region, false)}
      onRegionChangeComplete={(region) => reportRegion(region, true)}
      onMarkerPress={({ nativeEvent }) => {
        shown.current.markerTapTime = Date.now();
        tap(nativeEvent.coordinate);
      }}
      onPress={({ nativeEvent }) => {
        const isEcho = isApple && Date.now() - shown.current.markerTapTime < TAP_ECHO_MS;
        if (nativeEvent.action !== 'marker-press' && !isEcho) tap(nativeEvent.coordinate);
      }}
    >
      {/* iOS stacks overlays in the order of their last change, and Android ignores a new WMS
          address, so any change to the tiles adds every overlay again. */}
      <Fragment key={JSON.stringify(tileLayers)}>
        {tileLayers.map((layer, at) => (
          <NativeTiles
            key={layer.key}
            layer={layer}
            zIndex={at - tileLayers.length}
            isGround={!platformMap && at === 0}
          />
        ))}
        {scene.shapes.map((shape) => (
          <NativeShape key={shape.key} shape={shape} />
        ))}
      </Fragment>
      <ScenePins Pin={NativePin} scene={scene} userPosition={props.userPosition} />
    </MapView>
  );
}
