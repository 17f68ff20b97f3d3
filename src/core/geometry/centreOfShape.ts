import { countVertices, kindOfGeometry, type Geometry, type LonLat } from '../model/geometry';
import { extentOfGeometry } from '../scene/extent';
import { wrapLongitude } from './longitude';
import { readVertex } from './vertices';

/** One place that stands for a shape: the middle of an area's extent, or a line's middle vertex. */
export function centreOfShape(geometry: Geometry): LonLat {
  const kind = kindOfGeometry(geometry);
  const part = geometry.find((candidate) => candidate.kind === kind)!;
  const extent = kind === 'polygon' && extentOfGeometry([part]);
  if (extent)
    return { lon: wrapLongitude((extent[0] + extent[2]) / 2), lat: (extent[1] + extent[3]) / 2 };
  const { lon, lat } = readVertex(part.run, Math.floor(countVertices(part.run) / 2));
  return { lon, lat };
}
