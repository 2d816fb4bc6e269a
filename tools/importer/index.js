import { mapById } from '../collections.js';
import { floorKey } from '../describe.js';
import { findBuildings } from './buildings.js';
import { Graph } from './graph/Graph.js';
import { tidy } from './graph/tidy.js';
import { findBlocks } from './indoor/blocks.js';
import { openDoors } from './indoor/passages.js';
import { wireBlock } from './indoor/wireBlock.js';
import { createNotes } from './notes.js';
import { findEntrances, settleEntrances } from './outdoor/entrances.js';
import { groundOf } from './outdoor/ground.js';
import { wireOutdoors } from './outdoor/wireOutdoors.js';
import { findAnchors, toAnchor } from './places/anchors.js';
import { pointDrafts } from './places/indoorPoints.js';
import { buildingDrafts, outdoorDrafts } from './places/outdoorPlaces.js';
import { roomDrafts } from './places/rooms.js';
import { sketchFloors } from './plans/sketches.js';
import { readMaps } from './read/readMaps.js';
import { buildingRecords, edgeRecords, geometryIn, nodeRecords, placeRecords } from './records.js';
import { isSet } from './tags/access.js';

export { drawPlans } from './plans/drawPlans.js';

const OSM_ATTRIBUTION = '© OpenStreetMap contributors';

function noteMisdrawn(features, notes) {
  for (const feature of features) {
    const { role, tags } = feature;
    if (role === 'unclosed') notes.add('unclosed', feature);
    const isOneWayPoint = ['door', 'gate'].includes(role) && isSet(tags.oneway);
    if (isOneWayPoint && !['entrance', 'exit'].includes(tags.entrance))
      notes.add('oneWayPoint', feature, feature.levels[0]);
  }
}

/** Builds the walking graph, and finds the places and anchors on it. */
function survey(features, buildings, notes, onProgress) {
  const graph = new Graph();
  const blocks = findBlocks(buildings.indoorFeatures, features, notes);
  for (const block of blocks) wireBlock(graph, block, notes, onProgress);
  const storeys = blocks.flatMap((block) => [...block.storeys.values()]);

  onProgress('Joining the paths outdoors');
  const entrances = findEntrances(graph, features, buildings.own, storeys);
  const outdoors = wireOutdoors(graph, { features, buildings, storeys, entrances }, notes);
  openDoors(graph, storeys, notes);
  const entrancesByBuilding = settleEntrances(graph, entrances);

  const drafts = [
    ...roomDrafts(graph, blocks),
    ...pointDrafts(features, storeys, notes),
    ...buildingDrafts(entrancesByBuilding),
    ...outdoorDrafts(features, buildings, outdoors, entrancesByBuilding, notes),
  ];
  const anchors = findAnchors(features, storeys, outdoors, notes);
  for (const node of [
    ...drafts.flatMap(({ doors }) => doors),
    ...anchors.map(({ node }) => node),
  ]) {
    node.pinned = true;
  }
  tidy(graph);
  return { graph, storeys, drafts, anchors };
}

/** Stairwells are often drawn down to a basement that nobody has mapped. */
function withoutEmptyFloors(sketches, nodes) {
  const walked = new Set([...nodes.values()].map(floorKey));
  return sketches.filter(
    (sketch) => sketch.halls.length || sketch.rooms.length || walked.has(floorKey(sketch)),
  );
}

/**
 * Turns OpenStreetMap XML and GeoJSON files into a campus, less its plans and its version.
 * @param {string[]} files
 * @param {{ onProgress?: (message: string) => void }} [options]
 * @returns {Promise<{ campus: object, drawings: object, notes: object[] }>} `drawings` is for `drawPlans`
 * @throws {InputError} where a file cannot be read as a map
 */
export async function importMaps(files, { onProgress = () => {} } = {}) {
  onProgress('Reading the map');
  const { features, plane, isFromOsm, warnings } = readMaps(files);
  const notes = createNotes(plane);
  noteMisdrawn(features, notes);
  const buildings = findBuildings(features, plane, notes);
  const { graph, storeys, drafts, anchors } = survey(features, buildings, notes, onProgress);

  const geometry = geometryIn(plane);
  const nodes = nodeRecords(graph, geometry);
  const places = placeRecords(drafts, nodes, plane);
  for (const draft of drafts.filter(({ doorless }) => doorless))
    notes.add('doorless', draft, draft.storey.level);

  const sketches = withoutEmptyFloors(sketchFloors(storeys, drafts, geometry), nodes);
  const records = buildingRecords(buildings.own, sketches, nodes, geometry);
  const buildingById = mapById(records);
  const campus = {
    ...(isFromOsm && { attribution: OSM_ATTRIBUTION }),
    buildings: records,
    places,
    nodes: [...nodes.values()],
    edges: edgeRecords(nodes),
    qrAnchors: anchors.map((anchor) => {
      const node = nodes.get(anchor.node);
      return toAnchor(anchor, node, buildingById.get(node.buildingId));
    }),
    ground: groundOf(features, buildings, geometry),
  };
  return { campus, drawings: { sketches, plane }, notes: [...warnings, ...notes.list()] };
}
