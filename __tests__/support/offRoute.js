import { localPlane, nearestOnSegment, ringsContain } from '../../src/utils/geo.js';

/** An outdoor spot on a path that lies 40 m or more from every part of a line of [lng, lat]. */
export function spotOffRoute(campus, line) {
  const { toMetres } = localPlane(...line[0]);
  const points = line.map((point) => toMetres(...point));
  const metresOff = ({ lng, lat }) =>
    Math.min(
      ...points
        .slice(1)
        .map((end, i) => nearestOnSegment(toMetres(lng, lat), points[i], end).distance),
    );
  const isInOpenAir = ({ lng, lat, buildingId }) =>
    !buildingId &&
    !campus.buildings.some(({ outline }) => ringsContain(outline.coordinates, lng, lat));
  const [{ lng, lat }] = campus.nodes
    .filter((node) => metresOff(node) >= 40 && isInOpenAir(node))
    .sort((a, b) => metresOff(a) - metresOff(b));
  return { lng, lat };
}
