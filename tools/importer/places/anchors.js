import { floorName } from '../../../src/i18n/names.js';
import { contains } from '../geometry/polygons.js';
import { distance } from '../geometry/vectors.js';
import { current, lengthOf, otherEnd } from '../graph/Graph.js';
import { floorOf } from '../tags/levels.js';
import { isSet } from '../tags/values.js';
import { namesOf } from '../tags/placeKinds.js';

const COMPASS_POINTS = 'n nne ne ene e ese se sse s ssw sw wsw w wnw nw nnw'.split(' ');
const ON_THE_PATH_M = 3;
const OUTDOOR_REACH_M = 30;

function headingOf({ direction = '' }) {
  if (COMPASS_POINTS.includes(direction)) return COMPASS_POINTS.indexOf(direction) * 22.5;
  const degrees = parseFloat(direction);
  return Number.isFinite(degrees) ? ((degrees % 360) + 360) % 360 : undefined;
}

/** Someone who scans a sign stands on the path in front of it, not against its wall. */
function standingPlace(node) {
  const [edge] = node.edges;
  const next = node.edges.size === 1 && otherEnd(edge, node);
  return next?.kind === 'path' && lengthOf(edge) <= ON_THE_PATH_M ? next : node;
}

/** Whether a sign is nearer to a closed way than to the `node` at which it would put its reader. */
function hangsOnClosedWay({ at, ownLevels: [level = 0] }, node, closuresNear) {
  const openM = node ? distance(at, node.at) : ON_THE_PATH_M;
  return (
    openM >= ON_THE_PATH_M &&
    closuresNear(at, openM, floorOf(level)).some(
      ({ line, polygon }) => line || (polygon && contains(polygon, at)),
    )
  );
}

/** The map's QR anchors, each as `{ tags, node }`. */
export function findAnchors(
  graph,
  features,
  { signs, rooms, paths, stopNear, closuresNear, notes },
) {
  const indoors = new Set(signs.map(({ feature }) => feature.at));
  // A sign stays on its own path when works cut that off from the main network.
  const stopOf = ({ at }) =>
    stopNear(at, ON_THE_PATH_M, paths.isOpen) ?? stopNear(at, OUTDOOR_REACH_M);
  const outside = features
    .filter(
      ({ polygon, line, tags, at }) => !polygon && !line && isSet(tags.qr) && !indoors.has(at),
    )
    .map((feature) => ({
      feature,
      stop: feature.ownLevels.some(Boolean) ? undefined : stopOf(feature),
    }));
  const doorOf = (room) => {
    const draft = rooms.find(({ spaces }) => spaces.includes(room));
    return draft?.doors.find(({ storey, edges }) => storey === room.storey && edges.size);
  };
  return [...signs, ...outside].flatMap(({ feature, node, room, stop }) => {
    const found = node ? standingPlace(current(node)) : (stop ?? doorOf(room));
    const [level] = feature.ownLevels;
    const isClosed = hangsOnClosedWay(feature, found, closuresNear);
    if (found && !isClosed) return { tags: feature.tags, node: graph.pin(found) };
    notes.add(isClosed ? 'closedSign' : 'straySign', feature, { level });
    return [];
  });
}

/** An anchor of the data model. One with no name is labelled by its building and floor. */
export function toAnchor({ tags }, node, building) {
  const { nameAr, nameEn } = namesOf(tags);
  const whereAr = building
    ? `${building.nameAr}، ${floorName(node.level, 'ar', building)}`
    : 'ساحة الكلية';
  const whereEn = building
    ? `${building.nameEn ?? building.nameAr}, ${floorName(node.level, 'en', building)}`
    : 'Campus grounds';
  return {
    code: tags.qr === 'yes' ? undefined : tags.qr,
    nodeId: node.id,
    headingDeg: headingOf(tags),
    labelAr: nameAr ?? whereAr,
    labelEn: nameEn ?? whereEn,
  };
}
