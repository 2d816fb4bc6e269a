import { isSet } from '../tags/access.js';
import { groundKindOf, isRoad } from '../tags/roles.js';

// Later kinds are drawn over earlier ones.
const KINDS = [
  'site',
  'square',
  'parking',
  'green',
  'water',
  'road',
  'path',
  'steps',
  'otherBuilding',
];

const kindOfWay = (tags) => (isRoad(tags) ? 'road' : tags.highway === 'steps' ? 'steps' : 'path');

/** What the map draws under the campus's own buildings, as GeoJSON. */
export function groundOf(features, { neighbours, outdoorWays }, geometry) {
  const areas = features
    .filter(({ role, tags }) => role === 'ground' && groundKindOf(tags))
    .map((area) => ({ ...area, kind: groundKindOf(area.tags) }));
  const ways = outdoorWays
    .filter(({ tags }) => !isSet(tags.tunnel) || tags.tunnel === 'building_passage')
    .map((way) => ({ ...way, kind: kindOfWay(way.tags) }));
  const others = neighbours.map((building) => ({ ...building, kind: 'otherBuilding' }));
  return {
    type: 'FeatureCollection',
    features: [...areas, ...ways, ...others]
      .sort((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind))
      .map(({ kind, polygon, line }) => ({
        type: 'Feature',
        properties: { kind },
        geometry: polygon ? geometry.polygon(polygon) : geometry.line(line),
      })),
  };
}
