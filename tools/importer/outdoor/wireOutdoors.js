import { uniq } from 'es-toolkit';
import { groupBy } from '../../collections.js';
import { findParts } from '../doors/parts.js';
import { contains } from '../geometry/polygons.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { edgesOf } from '../graph/Graph.js';
import { createTracks } from '../graph/tracks.js';
import { isNamed } from '../tags/placeKinds.js';
import { isSet } from '../tags/values.js';
import { addDoorstepToPath, linkDoorstep } from './doorsteps.js';
import { findEntrances, inFrontOf, isMarkedWayIn } from './entrances.js';
import { guessEntrances } from './guessedEntrances.js';
import { addOutdoorLifts } from './lifts.js';
import { crossOpenGround } from './openGround.js';
import { addPaths, createPathFinder, outdoorWalls } from './paths.js';
import { createBlockerFinder, crossSquare, findSquares } from './squares.js';

/**
 * @typedef {object} Outdoors
 * @property {import('./entrances.js').Entrance[]} entrances
 * @property {Set<object>} backDoors unmarked outer doors, which may be fire doors
 * @property {object[]} gaps obstacles: paving that is too narrow for a wheelchair
 * @property {object} walls what blocks the way from a point to a path
 */

const isMarked = ({ feature }) => isSet(feature.tags.entrance);

const isPlaceOutdoors = ({ role, tags }) =>
  role === 'sign' || (['spot', 'ground'].includes(role) && isNamed(tags));

/** Adds what the map draws outdoors. Returns the squares' `gaps`, and the `doorsteps` of entrances on paths and squares. */
function addDrawnGround(
  graph,
  { features, layout, interiors, entrances, obstacles, walls, blockersOn },
) {
  const { ways, lifts, areas } = layout.outdoors;
  const paths = addPaths(graph, ways, { interiors, entrances, walls });
  addOutdoorLifts(graph, lifts, paths.nodes);
  const pathNodes = [...graph.nodes].filter(({ storey, edges }) => !storey && edges.size);
  const squares = findSquares(areas, blockersOn);
  const isOnSquare = (at) =>
    squares.some(({ polygon, height }) => !height && contains(polygon, at));
  const onSquares = entrances
    .filter((each) => !paths.doorsteps.has(each) && each.isAtGround && isOnSquare(inFrontOf(each)))
    .map((entrance) => [entrance, graph.addNode(inFrontOf(entrance))]);
  const doorsteps = new Map([...paths.doorsteps, ...onSquares]);

  const isLoose = ({ edges }) =>
    edges.size === 1 || [...edges].some(({ traits }) => traits.kind !== 'walk');
  const places = features.filter((each) => isPlaceOutdoors(each) && isOnSquare(each.at));
  const looseNodes = createIndex(
    [
      ...pathNodes.filter(isLoose),
      ...doorsteps.values(),
      ...places.map(({ at }) => graph.addNode(at)),
    ],
    ({ at }) => [at],
  );
  const tracks = createTracks(graph, edgesOf(pathNodes));
  const gaps = squares.flatMap((square) =>
    crossSquare(graph, square, { tracks, looseNodes, walls, obstacles }),
  );
  return { doorsteps, gaps };
}

/** An outer door with no `entrance` tag and no path is a way in only where nothing else is. */
function sortUnmarkedDoors(entrances, doorsteps, partOf, notes) {
  const isWayIn = (each) =>
    isMarkedWayIn(each) || (doorsteps.has(each) && !each.door?.isLastResort && !isMarked(each));
  const entered = new Set(entrances.filter(isWayIn).map(({ node }) => partOf(node)));
  const unmarked = entrances.filter((each) => !isMarked(each) && !doorsteps.has(each));
  const isNeeded = ({ node, isAtGround }) => isAtGround && !entered.has(partOf(node));
  for (const { feature, level } of unmarked.filter(isNeeded))
    notes.add('unmarkedEntrance', feature, { level });
  const spare = unmarked.filter((each) => !isNeeded(each));
  return {
    usable: entrances.filter((each) => !spare.includes(each) || each.isAtGround),
    backDoors: new Set(spare.map(({ door }) => door)),
  };
}

/** Links each entrance to its doorstep on a path or square, or to the nearest path. Returns the doorsteps. */
function joinToPaths(graph, entrances, { drawnDoorsteps, paths, backDoors, notes }) {
  return entrances.flatMap((entrance) => {
    const ownNotes = backDoors.has(entrance.door) ? undefined : notes;
    const node =
      drawnDoorsteps.get(entrance) ?? addDoorstepToPath(graph, entrance, paths, ownNotes);
    if (!node) return [];
    linkDoorstep(graph, entrance, node);
    return { entrance, node, building: entrance.building, isOnPath: true };
  });
}

/** Joins over open ground what paths leave apart, and reports the entrances that are left with no way to them. */
function joinOverGround(graph, entrances, onPaths, { doors, notes, ...context }) {
  const bare = groupBy(
    entrances.filter(({ door, room }) => !door && !room),
    ({ building }) => building,
  );
  // Someone can walk through a building that has no floors drawn, though routes do not.
  const partOf = findParts(
    graph,
    doors,
    [...bare.values()].map((own) => own.map(({ node }) => node)),
  );
  const joined = new Set(onPaths.map(({ entrance }) => entrance));
  const served = new Set(onPaths.map(({ node }) => partOf(node)));
  const pathless = entrances.filter((entrance) => !joined.has(entrance));
  const lone = pathless
    .filter(({ node }) => !served.has(partOf(node)))
    .map((entrance) => {
      const node = graph.addNode(inFrontOf(entrance));
      linkDoorstep(graph, entrance, node);
      return { entrance, node, building: entrance.building, isOnPath: false };
    });
  const doorsteps = [...onPaths, ...lone]
    .filter(({ entrance }) => entrance.isAtGround)
    .map((doorstep) => ({ ...doorstep, part: partOf(doorstep.entrance.node) }));
  const crossed = new Set(crossOpenGround(graph, doorsteps, { ...context, partOf, notes }));
  for (const { entrance, node } of lone) if (crossed.has(node)) joined.add(entrance);
  for (const entrance of pathless.filter(
    (each) => !joined.has(each) && each.door && isMarkedWayIn(each),
  )) {
    notes.add('pathlessEntrance', entrance.feature, { level: entrance.level });
  }
}

/**
 * Adds paths, roads, squares and lifts to the graph, joins the entrances to them, and guesses what
 * that leaves unjoined.
 * @returns {Outdoors}
 */
export function wireOutdoors(graph, { features, layout, indoors, obstacles, notes }) {
  const { interiors, doors } = indoors;
  const drawn = findEntrances(graph, features, layout.buildings.own, doors);
  const indoorPartOf = findParts(graph, doors);
  const walls = outdoorWalls(layout.buildings, obstacles);
  const blockersOn = createBlockerFinder(layout, obstacles);
  const ground = addDrawnGround(graph, {
    features,
    layout,
    interiors,
    entrances: drawn,
    obstacles,
    walls,
    blockersOn,
  });
  const paths = createPathFinder(graph, walls);

  const { usable, backDoors } = sortUnmarkedDoors(drawn, ground.doorsteps, indoorPartOf, notes);
  const waysIn = usable.filter(
    ({ door, feature }) => !backDoors.has(door) && feature.tags.entrance !== 'exit',
  );
  const enteredParts = new Set(waysIn.map(({ node }) => indoorPartOf(node)));
  const needs = {
    entered: waysIn.map(({ building }) => building),
    doorless: indoors.doorless.filter(
      ({ stops }) => !stops.some(({ node }) => enteredParts.has(indoorPartOf(node))),
    ),
  };
  const entrances = [...usable, ...guessEntrances(graph, layout.buildings, needs, paths, notes)];

  const onPaths = joinToPaths(graph, entrances, {
    drawnDoorsteps: ground.doorsteps,
    paths,
    backDoors,
    notes,
  });
  const isFront = ({ door }) => !backDoors.has(door);
  joinOverGround(
    graph,
    entrances.filter(isFront),
    onPaths.filter(({ entrance }) => isFront(entrance)),
    { doors, paths, blockersOn, notes },
  );
  return { entrances: uniq([...drawn, ...entrances]), backDoors, gaps: ground.gaps, walls };
}
