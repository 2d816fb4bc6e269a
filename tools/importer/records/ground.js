import { isSteps } from '../tags/passage.js';
import { groundKindOf } from '../tags/roles.js';
import { isSet } from '../tags/values.js';
import { isRoad } from '../tags/wayTraits.js';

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

const kindOfWay = (tags) => (isRoad(tags) ? 'road' : isSteps(tags) ? 'steps' : 'path');

/** What the map draws under the campus's own buildings, as GeoJSON. */
export function groundOf({ buildings, outdoors }, geometry) {
  const areas = outdoors.areas
    .filter(({ tags }) => groundKindOf(tags))
    .map((area) => ({ ...area, kind: groundKindOf(area.tags) }));
  const ways = outdoors.ways
    .filter(({ tags }) => tags.highway !== 'construction')
    .filter(({ tags }) => !isSet(tags.tunnel) || tags.tunnel === 'building_passage')
    .map((way) => ({ ...way, kind: kindOfWay(way.tags) }));
  const others = buildings.neighbours.map((building) => ({ ...building, kind: 'otherBuilding' }));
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
