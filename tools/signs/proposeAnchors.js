import { difference } from 'es-toolkit/array/difference';
import { partition } from 'es-toolkit/array/partition';
import { compassPoint } from '../../src/i18n/compass.js';
import { isStepFree } from '../../src/services/routing/costs.js';
import { boxAround, compassDeg, haversineM, localPlane } from '../../src/utils/geo.js';
import { neighboursOver } from '../check/reachability.js';
import { groupBy, mapById } from '../collections.js';
import { floorDescriber, floorKey } from '../describe.js';
import { outdoorAnchors } from './outdoorSpots.js';

const ONE_SIGN_WITHIN_M = 5;

const TITLES = {
  entrance: { ar: 'المدخل', en: 'entrance' },
  lift: { ar: 'المصعد', en: 'lift' },
  stairs: { ar: 'الدرج', en: 'stairs' },
};

const apartM = (a, b) => haversineM(a.lng, a.lat, b.lng, b.lat);

/** The entrances, and the ground in front of each lift and flight of stairs, best spots first. */
function candidateSpots({ buildings, nodes, edges }) {
  const nodeById = mapById(nodes);
  const levelWays = neighboursOver(
    edges.filter((edge) => edge.kind === 'walk' && isStepFree(edge)),
  );

  // A scan must not put its reader inside the lift or on the steps.
  function lobbyOf(stop) {
    const seen = new Set([stop]);
    for (const node of seen) {
      if (node.kind === 'path') return node;
      const next = (levelWays.get(node.id) ?? []).map((id) => nodeById.get(id));
      const onFloor = next.filter((each) => floorKey(each) === floorKey(stop));
      for (const each of onFloor.sort((a, b) => apartM(a, node) - apartM(b, node))) seen.add(each);
    }
    return stop;
  }

  const stopsOf = (kind) =>
    edges
      .filter((edge) => edge.kind === kind)
      .map(({ fromId, toId }) => [nodeById.get(fromId), nodeById.get(toId)])
      .filter(([from, to]) => from.buildingId && to.buildingId && from.level !== to.level)
      .flat();
  const entrances = buildings
    .filter(({ floors }) => floors.length > 0)
    .flatMap(({ entranceNodeIds }) => entranceNodeIds.map((id) => nodeById.get(id)));

  const spots = (proposed, at) => [...new Set(at)].map((node) => ({ proposed, node }));
  return [
    ...spots('entrance', entrances),
    ...spots('lift', stopsOf('elevator').map(lobbyOf)),
    ...spots('stairs', stopsOf('stairs').map(lobbyOf)),
  ];
}

/** One spot for each few metres of a floor, the earlier ones first. */
function thinnedOut(spots) {
  return [...groupBy(spots, ({ node }) => floorKey(node)).values()].flatMap((onFloor) => {
    const kept = [];
    for (const spot of onFloor) {
      if (kept.every(({ node }) => apartM(node, spot.node) > ONE_SIGN_WITHIN_M)) kept.push(spot);
    }
    return kept;
  });
}

/** Titles for the spots of one kind on one floor, told apart by their side of the building. */
function titled(spots, { outline }) {
  const { ar, en } = TITLES[spots[0].proposed];
  if (spots.length === 1) return [{ ...spots[0], ar, en }];
  const [west, south, east, north] = boxAround(outline.coordinates[0]);
  const { toMetres } = localPlane((west + east) / 2, (south + north) / 2);
  const bySide = groupBy(spots, ({ node }) =>
    compassPoint(compassDeg(...toMetres(node.lng, node.lat))),
  );
  return [...bySide].flatMap(([side, group]) =>
    group.map((spot, index) => {
      const number = group.length > 1 ? ` ${index + 1}` : '';
      return { ...spot, ar: `${ar} ${side.ar}${number}`, en: `${side.en} ${en}${number}` };
    }),
  );
}

function anchorsAt(spots, campus) {
  const buildingById = mapById(campus.buildings);
  const [floorAr, floorEn] = ['ar', 'en'].map((language) => floorDescriber(campus, language));
  return [...groupBy(spots, ({ node }) => floorKey(node)).values()]
    .flatMap((onFloor) => [...groupBy(onFloor, ({ proposed }) => proposed).values()])
    .flatMap((alike) => titled(alike, buildingById.get(alike[0].node.buildingId)))
    .map(({ node, proposed, ar, en }) => ({
      nodeId: node.id,
      labelAr: `${ar}، ${floorAr(node)}`,
      labelEn: `${en[0].toUpperCase()}${en.slice(1)}, ${floorEn(node)}`,
      proposed,
    }));
}

/**
 * Anchors, still without codes, at the entrances, lifts, stairs and gates, and outside buildings
 * that have no plan. None has a heading, since nobody knows yet which wall its sign will hang on.
 * @param {object} reach the campus's `reachability`
 * @returns {{ usable: object[], spare: object[] }} `spare` are cut off or too near another, and
 *   serve only to keep a sign that was issued there
 */
export function proposeAnchors(campus, { wayOut }) {
  const spots = candidateSpots(campus);
  const chosen = thinnedOut(spots.filter(({ node }) => wayOut.has(node.id)));
  const outdoors = outdoorAnchors(campus);
  const [open, cutOff] = partition(outdoors.usable, ({ nodeId }) => wayOut.has(nodeId));
  return {
    usable: [...anchorsAt(chosen, campus), ...open],
    spare: [...anchorsAt(difference(spots, chosen), campus), ...cutOff, ...outdoors.spare],
  };
}
