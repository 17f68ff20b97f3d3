import { partFromTuples, type Geometry, type GeometryPart } from '../../model/geometry';

/** Builds a part from flat longitude and latitude pairs. */
function partOf(kind: GeometryPart['kind'], numbers: number[]): GeometryPart {
  const tuples = numbers.flatMap((lon, at) => (at % 2 === 0 ? [[lon, numbers[at + 1]!]] : []));
  return partFromTuples(kind, tuples);
}

export const pointAt = (lon: number, lat: number): GeometryPart => partOf('point', [lon, lat]);
export const lineThrough = (...numbers: number[]): GeometryPart => partOf('line', numbers);
export const ringThrough = (...numbers: number[]): GeometryPart => partOf('polygon', numbers);

export function withHole(outline: GeometryPart, hole: GeometryPart): GeometryPart {
  return { ...outline, holes: [...outline.holes, hole.run] };
}

/** A winding walk eastwards from 25°E 54°N, with an elevation and a time at every vertex. */
export function windingTrack(count: number): Geometry {
  const steps = Array.from({ length: count }, (_, at) => at);
  const tuples = steps.map((at) => [
    25 + at * 2e-5,
    54 + Math.sin(at / 900) * 0.02,
    100 + (at % 50),
  ]);
  const part = partFromTuples('line', tuples);
  const times = Float64Array.from(steps, (at) => 1_700_000_000_000 + at * 1000);
  return [{ ...part, run: { ...part.run, times } }];
}

/** A simple polygon with a wavy outline. */
export function wavyRing(count: number): GeometryPart {
  const tuples = Array.from({ length: count }, (_, at) => {
    const angle = (at / count) * 2 * Math.PI;
    const radius = 0.1 + Math.sin(angle * 40) * 0.01;
    return [25 + Math.cos(angle) * radius, 54 + Math.sin(angle) * radius];
  });
  return partFromTuples('polygon', tuples);
}
