import { contains } from '../geometry/polygons.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { edgesOf } from '../graph/Graph.js';
import { createTracks } from '../graph/tracks.js';
import { isNamed } from '../tags/placeKinds.js';
import { inFrontOf } from './entrances.js';
import { addOutdoorLifts } from './lifts.js';
import { addPaths } from './paths.js';
import { crossSquare, findSquares } from './squares.js';

const isPlaceOutdoors = ({ role, tags }) =>
  role === 'sign' || (['spot', 'ground'].includes(role) && isNamed(tags));

/**
 * Adds the paths, lifts and squares that the map draws.
 * @returns {{ doorsteps: Map, gaps: object[] }} the node of each entrance that one of them meets, and
 *   the squares' narrow gaps
 */
export function addDrawnGround(
  graph,
  { features, layout, interiors, entrances, obstacles, walls, blockersOn },
) {
  const { ways, lifts } = layout.outdoors;
  const paths = addPaths(graph, ways, { interiors, entrances, walls });
  addOutdoorLifts(graph, lifts, paths.nodes);
  const pathNodes = [...graph.nodes].filter(({ storey, edges }) => !storey && edges.size);
  const squares = findSquares(layout.outdoors, blockersOn);
  const isOnSquare = (at, level = 0) =>
    squares.some(({ polygon, height }) => height === level && contains(polygon, at));
  const onSquares = entrances
    .filter((each) => !paths.doorsteps.has(each))
    .flatMap((entrance) => {
      const [at, height] = [inFrontOf(entrance), entrance.isAtGround ? 0 : entrance.level];
      return isOnSquare(at, height) ? [[entrance, graph.addNode(at, { height })]] : [];
    });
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
