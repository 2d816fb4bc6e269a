// Why places have no route, or no step-free one, told once for each cause.
import { minBy } from 'es-toolkit/array/minBy';
import { isStepFree } from '../../src/services/routing/costs.js';
import { groupBy } from '../collections.js';
import { floorKey } from '../describe.js';
import { warning } from '../findings.js';
import { isOutdoors } from './errors.js';
import { gapMeter, hasDoorIn, partsOf } from './reachability.js';

// Outdoor nodes stand up to 15 m apart, so a path that stops short has one within half of that.
const WIDEST_BREAK_M = 8;
const ONE_WAY_ADVICE = 'Look for a one-way path or door on the way there.';
const STEP_FREE_ADVICE = 'If a lift, a ramp or a level path serves it, add that to the map.';

const isPath = ({ kind }) => kind === 'path';

/** Returns a function that gives where some nodes come nearest to `others`, if they come near. */
function breakFinder(others) {
  const gapAt = gapMeter(others.filter(isPath), WIDEST_BREAK_M);
  return (nodes) =>
    minBy(
      nodes.filter((node) => isPath(node) && gapAt(node) < Infinity),
      gapAt,
    );
}

/** One finding for each cause, with the ids of the places that it affects as its `field`. */
function toldOnce(places, causeOf, field) {
  const causes = places.map((place) => ({ place, finding: causeOf(place) }));
  return [...groupBy(causes, ({ finding }) => JSON.stringify(finding)).values()].map((alike) => ({
    ...alike[0].finding,
    [field]: alike.map(({ place }) => place.id),
  }));
}

/** The buildings and floors in which one of `nodeIds` lies. */
function touchedBy(nodeIds, { nodes }) {
  const touched = nodes.filter(({ id }) => nodeIds.has(id));
  const entered = new Set(
    touched.filter(({ kind }) => kind !== 'entrance').map(({ buildingId }) => buildingId),
  );
  const floors = new Set(touched.map(floorKey));
  return {
    // An entrance that leads no further ends routes to the building, and none to its rooms.
    inside: ({ buildingId }) => entered.has(buildingId),
    floor: (node) => floors.has(floorKey(node)),
  };
}

/** By each node's id, the part of the graph beyond `reached` that it is in, with `factsOf` its nodes. */
function partsBeyond(reached, { nodes, edges, places }, factsOf = () => ({})) {
  const placesAt = groupBy(places, ({ doorNodeId }) => doorNodeId);
  const beyond = nodes.filter(({ id }) => !reached.has(id));
  return new Map(
    partsOf(beyond, edges).flatMap((members) => {
      const part = {
        first: minBy(members, ({ level }) => Math.abs(level ?? 0)),
        hasOnePlace: members.flatMap(({ id }) => placesAt.get(id) ?? []).length === 1,
        ...factsOf(members),
      };
      return members.map(({ id }) => [id, part]);
    }),
  );
}

const noEntrance = (building, describe) =>
  warning(
    describe.building(building),
    'The building has no entrance',
    'Tag a node on its outline with entrance=main or entrance=yes.',
  );

function noRoutes(campus, { wayIn, wayOut }, describe, notes) {
  const noteFor = new Map(notes.flatMap((note) => (note.cutsOff ?? []).map((id) => [id, note])));
  const breakIn = breakFinder(campus.nodes.filter(({ id }) => wayIn.has(id)));
  const partOf = partsBeyond(wayIn, campus, (nodes) => ({
    gap: breakIn(nodes),
    leadsOut: nodes.some(isOutdoors),
  }));
  const reached = touchedBy(wayIn, campus);

  function causeOf(place) {
    if (hasDoorIn(place, wayOut)) {
      return warning(describe.place(place), 'It can be left but not reached', ONE_WAY_ADVICE);
    }
    const door = describe.nodeById.get(place.doorNodeId);
    const building = describe.buildingById.get(place.buildingId);
    const { first, hasOnePlace, gap, leadsOut } = partOf.get(door.id);
    const isShut = building && !reached.inside(door);
    if (isShut && building.entranceNodeIds.length === 0) return noEntrance(building, describe);
    if (noteFor.has(place.id)) return noteFor.get(place.id);
    if (isShut && !leadsOut) {
      return warning(
        describe.building(building),
        'The building needs an entrance that leads to its rooms',
        'Put a node with entrance=yes and a level where a corridor meets its outline.',
      );
    }
    if (building && !isShut && !reached.floor(first) && !leadsOut) {
      return warning(
        describe.floor(first),
        'No stairs, ramp or lift lead here from a floor that is reached',
        'Draw them, with each level that they serve and a door on each.',
      );
    }
    return gap
      ? warning(
          describe.node(gap),
          'The way stops short of the rest here',
          'Join them, or draw the door between them.',
        )
      : warning(
          hasOnePlace ? describe.place(place) : describe.node(first),
          'No way leads here from the rest of the campus',
          'Draw the door, corridor or path that joins it.',
        );
  }
  return toldOnce(
    campus.places.filter((place) => !hasDoorIn(place, wayIn)),
    causeOf,
    'cutsOff',
  );
}

function noStepFreeRoutes(campus, { wayIn, wayOut, stepFree }, describe) {
  const reached = touchedBy(stepFree.wayIn, campus);
  const partOf = partsBeyond(stepFree.wayIn, { ...campus, edges: campus.edges.filter(isStepFree) });
  function causeOf(place) {
    const door = describe.nodeById.get(place.doorNodeId);
    const building = describe.buildingById.get(place.buildingId);
    const about = (subject, way) => warning(subject, `No step-free way ${way}`, STEP_FREE_ADVICE);
    if (hasDoorIn(place, stepFree.wayIn)) return about(describe.place(place), 'leads out of it');
    if (building && !reached.inside(door))
      return about(describe.building(building), 'leads into the building');
    if (building && !reached.floor(door)) return about(describe.floor(door), 'leads to this floor');
    const { first, hasOnePlace } = partOf.get(door.id);
    return about(hasOnePlace ? describe.place(place) : describe.node(first), 'leads here');
  }
  const hasBoth = (place, ways) => ways.every((way) => hasDoorIn(place, way));
  const stepped = campus.places.filter(
    (place) =>
      hasBoth(place, [wayIn, wayOut]) && !hasBoth(place, [stepFree.wayIn, stepFree.wayOut]),
  );
  return toldOnce(stepped, causeOf, 'barsWheelchairs');
}

/** Each site but the first, at the spot where it nearly meets that one, if it does. */
function unjoinedSites([main, ...others], describe) {
  const breakIn = main && breakFinder(main.grounds);
  return others.map(({ grounds }) =>
    warning(
      describe.node(breakIn(grounds) ?? grounds[0]),
      "No route leads between the paths here and the campus's other paths",
      'If people walk from one to the other, draw the path that joins them.',
    ),
  );
}

/**
 * The findings on places that cannot be reached or left, followed by the importer's `notes`. A
 * note that knows what it cuts off is taken for the cause.
 */
export function findCutOff(campus, reach, describe, notes) {
  const causes = noRoutes(campus, reach, describe, notes);
  const identityOf = (finding) => JSON.stringify({ ...finding, cutsOff: undefined });
  const told = new Set(causes.map(identityOf));
  const harmless = [
    ...campus.buildings
      .filter(({ entranceNodeIds }) => entranceNodeIds.length === 0)
      .map((building) => noEntrance(building, describe)),
    ...notes.map(({ cutsOff, ...note }) => note),
  ];
  return [
    ...causes,
    ...unjoinedSites(reach.sites, describe),
    ...campus.places
      .filter((place) => hasDoorIn(place, reach.wayIn) && !hasDoorIn(place, reach.wayOut))
      .map((place) => warning(describe.place(place), 'No route leads out of it', ONE_WAY_ADVICE)),
    ...noStepFreeRoutes(campus, reach, describe),
    ...harmless.filter((finding) => !told.has(identityOf(finding))),
  ];
}
