import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as WebMap, Marker, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';

import { wrapLongitude } from '@core/geometry/longitude';
import { MAX_ZOOM, type MapCamera } from '@core/scene/viewport';
import { useAppTheme } from '@ui/theme';

import { CAMERA_MOVE_MS, type MapCanvasProps, type PinProps } from './mapCanvasProps';
import { ScenePins } from './ScenePins';
import { collectShapes, SHAPE_SOURCE, SHAPE_STYLE, showTileLayers } from './webLayers';

// Metro does not bundle workers, so the build copies this one beside the app.
setWorkerUrl('/maplibre-gl-worker.mjs');

/** MapLibre's world is 512 dp wide at zoom 0, the app's 256. */
const ZOOM_OFFSET = 1;

const MapContext = createContext<WebMap | null>(null);

function optionsOf({ center, zoom }: MapCamera) {
  return { center, zoom: zoom - ZOOM_OFFSET };
}

function WebPin({
  position: { lon, lat },
  label,
  layer,
  overhang,
  renderFace,
}: PinProps): ReactElement {
  const map = useContext(MapContext)!;
  const [marker] = useState(() =>
    new Marker({ element: document.createElement('div') }).setLngLat([lon, lat]),
  );
  const belowDp = overhang?.belowDp ?? 0;
  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);
  useLayoutEffect(() => {
    const element = marker
      .setLngLat([lon, lat])
      .setOffset([0, belowDp / 2])
      .getElement();
    element.setAttribute('role', 'img');
    element.setAttribute('aria-label', label);
    element.style.setProperty('z-index', String(layer));
  }, [belowDp, label, lat, layer, lon, marker]);
  return createPortal(renderFace(), marker.getElement());
}

export function MapCanvas({
  label,
  scene,
  tileLayers,
  camera,
  ...props
}: MapCanvasProps): ReactElement {
  const { colors } = useAppTheme();
  const container = useRef<HTMLDivElement>(null);
  const ordered = useRef(camera);
  const [map, setMap] = useState<WebMap | null>(null);

  const report = useEffectEvent((source: WebMap, settled: boolean) => {
    const frame = source.getContainer();
    const { clientWidth: width, clientHeight: height } = frame;
    if (width === 0 || height === 0) return;
    const { lng, lat } = source.getCenter();
    const viewport = {
      center: { lon: wrapLongitude(lng), lat },
      zoom: source.getZoom() + ZOOM_OFFSET,
      width,
      height,
    };
    // A canvas says nothing of itself, so this is how browser tests know where the map is.
    source.getCanvas().setAttribute('data-viewport', settled ? JSON.stringify(viewport) : '');
    props.onViewportChange(viewport, settled);
  });
  const tap = useEffectEvent((lon: number, lat: number) =>
    props.onTap?.({ lon: wrapLongitude(lon), lat }),
  );

  useEffect(() => {
    const created = new WebMap({
      ...optionsOf(ordered.current),
      container: container.current!,
      style: SHAPE_STYLE,
      minZoom: -ZOOM_OFFSET,
      maxZoom: MAX_ZOOM - ZOOM_OFFSET,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.on('move', () => report(created, false));
    created.on('moveend', () => report(created, true));
    created.on('click', ({ lngLat }) => tap(lngLat.lng, lngLat.lat));
    // Missing tiles are the banner's business.
    created.on('error', (event) => 'tile' in event || console.error(event.error));
    created.once('style.load', () => {
      setMap(created);
      report(created, true);
    });
    return () => created.remove();
  }, []);

  useEffect(() => {
    if (!map || camera === ordered.current) return;
    ordered.current = camera;
    const options = optionsOf(camera);
    // Gliding across many zooms or a long way would fetch tiles that nobody sees.
    const near =
      Math.abs(options.zoom - map.getZoom()) <= 4 && map.getBounds().contains(options.center);
    map.easeTo({ ...options, duration: near ? CAMERA_MOVE_MS : 0 });
  }, [camera, map]);

  useEffect(() => void map?.getCanvas().setAttribute('aria-label', label), [label, map]);
  useEffect(() => void (map && showTileLayers(map, tileLayers)), [map, tileLayers]);
  useEffect(
    () => void map?.getSource<GeoJSONSource>(SHAPE_SOURCE)?.setData(collectShapes(scene.shapes)),
    [map, scene.shapes],
  );

  return (
    <>
      <div
        ref={container}
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.outlineVariant }}
      />
      {map && (
        <MapContext value={map}>
          <ScenePins Pin={WebPin} scene={scene} userPosition={props.userPosition} />
        </MapContext>
      )}
    </>
  );
}
