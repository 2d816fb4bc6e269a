import { uniq } from 'es-toolkit/array/uniq';
import { getOrAdd, groupBy } from '../../collections.js';
import { squareAround } from '../geometry/polygons.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { widthOf } from '../obstacles/areas.js';
import { pointsOf } from '../read/features.js';
import { isSteps, passageOf } from '../tags/passage.js';
import { isSet } from '../tags/values.js';

/** Identifies a place by where it is, since its id may change before its plan is drawn. */
export const placeKey = ({ level, centroid }) => `${level}@${centroid}`;

const emptySketch = (building, level) => ({
  buildingId: building.id,
  level,
  outline: building.polygon,
  slabs: [],
  halls: [],
  lines: [],
  rooms: [],
  shafts: [],
  flights: [],
  walls: [],
  obstacles: [],
  doorways: [],
});

/** A bridge is on the plans of the buildings at both its ends. */
function buildingsOf(feature, { block }) {
  if (!isSet(feature.tags.bridge)) return [feature.building];
  return uniq(pointsOf(feature).map(block.buildingAt));
}

function sketchStorey({ storey, hallFeatures, spaces, spaceAt }, sketchOf, keyOfRoom) {
  const add = (list, feature, item) =>
    buildingsOf(feature, storey).forEach((building) => sketchOf(building)[list].push(item));
  for (const hall of hallFeatures.filter(({ tags }) => passageOf(tags).access !== 'closed'))
    add('halls', hall, hall.polygon);
  for (const way of storey.withRole('way')) add('lines', way, way.line);
  for (const space of spaces) {
    const { kind, feature, polygon, shaft, isWalled } = space;
    if (kind === 'room') add('rooms', feature, { polygon, placeKey: keyOfRoom.get(space) });
    if (kind === 'shaft') add('shafts', feature, { polygon, role: shaft.role, isWalled });
  }
  for (const lift of storey
    .withRole('lift')
    .filter(({ polygon, at }) => !polygon && spaceAt(at)?.kind !== 'shaft')) {
    if (storey.isInside(lift.at))
      sketchOf(storey.block.buildingAt(lift.at)).shafts.push({
        polygon: squareAround(lift.at, 0.8),
        role: 'lift',
      });
  }
  for (const flight of storey.block.flights.filter(({ levels }) => levels.includes(storey.level))) {
    add('flights', flight, {
      line: flight.line,
      widthM: widthOf(flight),
      hasSteps: isSteps(flight.tags),
    });
  }
}

function addDetails(storey, ownDoorways, sketches) {
  const sketchOf = new Map(sketches.map((sketch) => [sketch.buildingId, sketch]));
  const add = (list, { building }, item) => sketchOf.get(building.id)?.[list].push(item);
  for (const slab of storey.withRole('slab')) add('slabs', slab, slab.polygon);
  for (const obstacle of storey.withRole('furniture')) add('obstacles', obstacle, obstacle.polygon);
  for (const wall of storey.withRole('wall')) {
    const lines = wall.line ? [wall.line] : wall.polygon.map((ring) => [...ring, ring[0]]);
    for (const line of lines)
      add('walls', wall, { line, isRail: wall.tags.barrier === 'handrail' });
  }
  const doorways = createIndex(ownDoorways, ({ at }) => [at]);
  for (const sketch of sketches) {
    const extent = [
      ...sketch.outline[0],
      ...sketch.halls.flat(2),
      ...sketch.rooms.flatMap(({ polygon }) => polygon[0]),
    ];
    for (const { at, sides, isEntrance } of doorways.around(extent, 0.5)) {
      sketch.doorways.push({
        at,
        normal: sides[0].direction,
        isInOuterWall: storey.facades.near(at, 0.3).length > 0,
        isEntrance: isEntrance && sides.some((side) => side.isOutdoors),
      });
    }
  }
}

/** The shapes on each floor of each building, in metres, as plain data. */
export function sketchFloors({ interiors, doorways }, drafts, geometry) {
  const doorwaysOf = groupBy(doorways, ({ storey }) => storey);
  const keyOfRoom = new Map(
    drafts.flatMap(({ spaces = [], storey, at }) =>
      spaces.map((space) => [
        space,
        placeKey({ level: storey.floor, centroid: geometry.position(at) }),
      ]),
    ),
  );
  return [...groupBy(interiors, ({ storey }) => storey.block).values()].flatMap((stack) =>
    [...groupBy(stack, ({ storey }) => storey.floor)].flatMap(([floor, layers]) => {
      const sketches = new Map();
      const sketchOf = (building) =>
        getOrAdd(sketches, building, () => emptySketch(building, floor));
      for (const interior of layers) sketchStorey(interior, sketchOf, keyOfRoom);
      for (const { storey } of layers)
        addDetails(storey, doorwaysOf.get(storey) ?? [], [...sketches.values()]);
      return [...sketches.values()];
    }),
  );
}
