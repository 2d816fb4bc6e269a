import { openDoors } from './doors/openDoors.js';
import { Graph } from './graph/Graph.js';
import { tidy } from './graph/tidy.js';
import { findBlocks } from './indoor/blocks.js';
import { wireIndoors } from './indoor/wireIndoors.js';
import { layOut } from './layout/layOut.js';
import { mendFeatures } from './mending/mendFeatures.js';
import { noteFeatures, notePlaces, noteFenceCrossings } from './notes/findings.js';
import { createNotes } from './notes/notes.js';
import { createClosureFinder } from './obstacles/closures.js';
import { findObstacles } from './obstacles/findObstacles.js';
import { indexObstacles } from './obstacles/obstacle.js';
import { restrictEdges } from './obstacles/restrict.js';
import { settleEntrances } from './outdoor/entrances.js';
import { wireOutdoors } from './outdoor/wireOutdoors.js';
import { findPlaces } from './places/findPlaces.js';
import { readMaps } from './read/readMaps.js';
import { writeCampus } from './records/writeCampus.js';

export { drawPlans } from './plans/drawPlans.js';

const OSM_ATTRIBUTION = '© OpenStreetMap contributors';
const BESIDE_M = 1;

/**
 * Turns OpenStreetMap XML and GeoJSON files into a campus, less its plans and its version. Each
 * stage returns what it made; only `graph` and `notes` are added to. See docs/importer.md.
 * @param {string[]} files
 * @param {{ onProgress?: (message: string) => void }} [options] and those of `readMaps`
 * @returns {Promise<{ campus: object, drawings: object, isClosedAt: Function, notes: object[] }>}
 *   `drawings` is for `drawPlans`, and `isClosedAt` tells whether a recorded spot is on something closed
 * @throws {InputError} where a file cannot be read as a map
 */
export async function importMaps(files, { onProgress = () => {}, ...options } = {}) {
  onProgress('Reading the map');
  const { features: drawn, plane, isFromOsm, warnings } = readMaps(files, options);
  const notes = createNotes();
  const features = mendFeatures(drawn, notes);
  const layout = layOut(features, plane, notes);
  noteFeatures(features, layout, notes);
  const obstacles = findObstacles(features, layout);
  const blocks = findBlocks(features, layout, notes);

  const graph = new Graph();
  const indoors = wireIndoors(graph, blocks, { layout, obstacles, notes, onProgress });
  onProgress('Joining the paths outdoors');
  const outdoors = wireOutdoors(graph, { features, layout, indoors, obstacles, notes });

  const withGaps = indexObstacles([...obstacles.all, ...indoors.gaps, ...outdoors.gaps]);
  noteFenceCrossings(restrictEdges(graph, graph.edges, withGaps), notes);
  const { entriesOf, opened } = openDoors(graph, indoors, { ...outdoors, obstacles, notes });
  const entrancesOf = settleEntrances(graph, outdoors.entrances, opened);

  const closuresNear = createClosureFinder(features);
  const context = {
    features,
    layout,
    indoors,
    outdoors,
    entriesOf,
    entrancesOf,
    closuresNear,
    notes,
  };
  const { drafts, anchors } = findPlaces(graph, context);
  tidy(graph);

  const { campus, sketches, named } = writeCampus(graph, {
    features,
    layout,
    indoors,
    drafts,
    anchors,
    plane,
  });
  notePlaces(named, notes);
  return {
    campus: { ...(isFromOsm && { attribution: OSM_ATTRIBUTION }), ...campus },
    drawings: { sketches, plane },
    isClosedAt: ({ at, level }) => closuresNear(plane.toMetres(...at), BESIDE_M, level).length > 0,
    notes: [...warnings, ...notes.toFindings(plane, layout.buildings.own)],
  };
}
