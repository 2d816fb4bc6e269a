import { groupBy } from '../../collections.js';
import { narrowsOn } from '../obstacles/narrows.js';
import { storeyOfEdge } from '../obstacles/obstacle.js';
import { joinIndoorPoints } from '../places/indoorPoints.js';
import { keepClosedLobbies } from './closedShafts.js';
import { addGapCrossings } from './corridorGaps.js';
import { findDoorlessRooms } from './doorlessRooms.js';
import { addMappedDoors } from './doors.js';
import { addFlights } from './flights.js';
import { addDoorsAtPathEnds, addDoorsOnLines, addInnerDoor, addOuterDoor } from './impliedDoors.js';
import { findInterior } from './interior.js';
import { addLines, sortLines } from './lines.js';
import { createNearbyPathFinder } from './nearbyPaths.js';
import { addOpenings } from './openings.js';
import { roomsByPlace } from './roomStacks.js';
import { addPointStops, linkStops, wireShaftFloor } from './shafts.js';
import { lineEndTerminals, wireHallFloor } from './wireFloors.js';

/**
 * @typedef {object} Indoors what the floors of all blocks hold
 * @property {object[]} interiors each storey's Interior, with its `lines`, `aislesOf`, `cuts`, `narrows` and `paths`
 * @property {object[]} doors all still shut
 * @property {object[]} doorways each with its `storey`, for the plans
 * @property {object[][]} roomStacks the spaces of each place
 * @property {object[]} doorless
 * @property {object[]} shutSpaces those with a door that is closed
 * @property {object[]} spots places that are drawn as points or named halls
 * @property {object[]} signs
 * @property {object[]} gaps obstacles: floor that is too narrow for a wheelchair
 */

const endsBySpace = (doors) =>
  groupBy(
    doors.flatMap(({ ends }) => ends),
    ({ space }) => space,
  );

function surveyStorey(graph, storey, pathsAround) {
  const spaces = findInterior(storey);
  const { corridors, aislesOf, cuts } = sortLines(spaces);
  const lines = addLines(graph, corridors, spaces);
  // The gaps in a hall are measured when it is wired.
  const narrows = narrowsOn(
    corridors.filter(({ space }) => !space),
    [spaces.walls, storey.facades],
    (edge) => storeyOfEdge(edge) === storey,
  );
  return { ...spaces, lines, aislesOf, cuts, narrows, paths: pathsAround(storey) };
}

function addStoreyDoors(graph, interior, notes) {
  const mapped = addMappedDoors(graph, interior, notes);
  const onLines = addDoorsOnLines(graph, interior, mapped);
  const doorways = [...mapped.doorways, ...onLines.doorways];
  return {
    doors: [
      ...mapped.doors,
      ...onLines.doors,
      ...addDoorsAtPathEnds(graph, interior, doorways),
      ...addGapCrossings(graph, interior, doorways, notes),
    ],
    doorways: doorways.map((doorway) => ({ ...doorway, storey: interior.storey })),
  };
}

/** Joins the lists of the same name in several results. */
const joined = (results, keys) =>
  Object.fromEntries(keys.map((key) => [key, results.flatMap((result) => result[key])]));

function wireBlock(graph, block, { obstacles, pathsAround, notes, onProgress }) {
  const [{ id }] = block.buildings;
  onProgress(`Finding the doors of ${id}`);
  const interiors = [...block.storeys.values()].map((each) =>
    surveyStorey(graph, each, pathsAround),
  );
  const interiorOf = new Map(interiors.map((interior) => [interior.storey, interior]));
  const onEach = (stage, keys) =>
    joined(
      interiors.map((each) => stage(graph, each, notes)),
      keys,
    );

  const lineEnds = interiors.flatMap(lineEndTerminals);
  const drawn = onEach(addStoreyDoors, ['doors', 'doorways']);
  const points = onEach(joinIndoorPoints, ['spots', 'signs', 'terminals']);
  const shutSpaces = drawn.doorways
    .filter(({ passage }) => passage?.access === 'closed')
    .flatMap(({ sides }) => sides.flatMap(({ space }) => space ?? []));
  const openings = addOpenings(graph, interiorOf, {
    endsOf: endsBySpace(drawn.doors),
    shutSpaces,
    notes,
  });
  const { doors, doorways } = joined([drawn, openings], ['doors', 'doorways']);
  const landings = addFlights(graph, block, interiorOf, notes);
  const pointShafts = onEach(addPointStops, ['stops', 'terminals']);
  const roomStacks = roomsByPlace(interiors);
  const doorless = findDoorlessRooms(
    graph,
    roomStacks.filter((floors) => !floors.some((room) => shutSpaces.includes(room))),
    interiorOf,
    endsBySpace(doors),
  );
  const standing = [...points.terminals, ...landings, ...pointShafts.terminals];
  const ownDoors = standing
    .filter(({ space }) => !space || space.kind === 'room')
    .map((terminal) => {
      const add = terminal.isOutdoors ? addOuterDoor : addInnerDoor;
      return add(graph, interiorOf.get(terminal.node.storey), terminal);
    });
  const terminalsOf = groupBy(
    [
      ...lineEnds,
      ...doors.flatMap(({ ends }) => ends),
      ...standing,
      ...keepClosedLobbies(graph, block, interiorOf, [
        ...drawn.doorways,
        ...openings.doors.map(({ ends, storey }) => ({ sides: ends, storey })),
      ]),
      ...doorless.flatMap(({ stops }) => stops),
    ],
    ({ space }) => space,
  );

  const gaps = interiors.flatMap(({ narrows }) => narrows);
  const stops = [...pointShafts.stops];
  for (const interior of interiors) {
    onProgress(`Tracing the corridors of ${id}, level ${interior.storey.level}`);
    for (const space of interior.spaces) {
      const terminals = terminalsOf.get(space) ?? [];
      if (space.kind === 'hall')
        gaps.push(...wireHallFloor(graph, interior, space, terminals, obstacles));
      if (space.kind === 'shaft') stops.push(...wireShaftFloor(graph, space, terminals));
    }
  }
  for (const [shaft, own] of groupBy(stops, (stop) => stop.shaft)) {
    linkStops(
      graph,
      shaft,
      own.map(({ node }) => node),
      notes,
    );
  }
  return {
    interiors,
    doors: [...doors, ...ownDoors],
    doorways,
    roomStacks,
    doorless,
    shutSpaces,
    gaps,
    ...points,
  };
}

/**
 * Adds the ways inside each block to the graph. Doors are left shut, since which of them routes
 * need depends on the whole campus.
 * @returns {Indoors}
 */
export function wireIndoors(graph, blocks, { layout, ...context }) {
  const pathsAround = createNearbyPathFinder(layout.outdoors.ways);
  return joined(
    blocks.map((block) => wireBlock(graph, block, { ...context, pathsAround })),
    [
      'interiors',
      'doors',
      'doorways',
      'roomStacks',
      'doorless',
      'shutSpaces',
      'spots',
      'signs',
      'gaps',
    ],
  );
}
