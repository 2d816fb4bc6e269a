// Turns what the importer built, in metres, into the records of campus.json.
import { mapById } from '../../collections.js';
import { floorKey } from '../../describe.js';
import { toAnchor } from '../places/anchors.js';
import { sketchFloors } from '../plans/sketches.js';
import { buildingRecords } from './buildings.js';
import { geometryIn } from './geometry.js';
import { edgeRecords, nodeRecords } from './graph.js';
import { groundOf } from './ground.js';
import { namedDrafts, placeRecords } from './places.js';

/** Stairwells are often drawn down to a basement that nobody has mapped. */
function withoutEmptyFloors(sketches, nodes) {
  const walked = new Set([...nodes.values()].map(floorKey));
  return sketches.filter(
    (sketch) => sketch.halls.length || sketch.rooms.length || walked.has(floorKey(sketch)),
  );
}

/** @returns {{ campus: object, sketches: object[], named: object[] }} `named` are the drafts, with their ids */
export function writeCampus(graph, { features, layout, indoors, drafts, anchors, plane }) {
  const geometry = geometryIn(plane);
  const nodes = nodeRecords(graph, geometry);
  const named = namedDrafts(drafts, plane);
  const sketches = withoutEmptyFloors(sketchFloors(indoors, drafts, geometry), nodes);
  const buildings = buildingRecords(layout, features, sketches, nodes, geometry);
  const buildingById = mapById(buildings);
  const campus = {
    buildings,
    places: placeRecords(named, nodes, geometry),
    nodes: [...nodes.values()],
    edges: edgeRecords(nodes),
    qrAnchors: anchors.map((anchor) => {
      const node = nodes.get(anchor.node);
      return toAnchor(anchor, node, buildingById.get(node.buildingId));
    }),
    ground: groundOf(layout, geometry),
  };
  return { campus, sketches, named };
}
