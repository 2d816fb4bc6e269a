// Turns what the importer built, in metres, into the records of campus.json.
import { compassDeg, haversineM } from '../../src/utils/geo.js';
import { ascending, compareText, groupBy, unique } from '../collections.js';
import { buildingCodeOf } from './buildings.js';
import { assignIds, slugOf, slugOfName, slugOfPosition } from './ids.js';
import { generatedNames, withLabels } from './labels.js';
import { roundPosition } from './read/features.js';
import { aliasesOf, describePlace, namesOf } from './tags/placeKinds.js';

const withoutBlanks = (record) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value !== undefined));

const byId = (a, b) => compareText(a.id, b.id);

/** Writes shapes in metres as GeoJSON. */
export function geometryIn(plane) {
  const position = (at) => roundPosition(plane.toLngLat(...at));
  return {
    position,
    line: (points) => ({ type: 'LineString', coordinates: points.map(position) }),
    polygon: (rings) => ({
      type: 'Polygon',
      coordinates: rings.map((ring) => [...ring, ring[0]].map(position)),
    }),
  };
}

/** A Map from each node of the graph to its record. Ids count along each floor, west to east. */
export function nodeRecords(graph, geometry) {
  const entries = [...graph.nodes].map((node) => {
    const [lng, lat] = geometry.position(node.at);
    const building = node.storey && (node.building ?? node.storey.block.buildingAt(node.at));
    const facingDeg = node.facing && Math.round(compassDeg(...node.facing)) % 360;
    return [
      node,
      { lng, lat, level: node.storey?.floor, buildingId: building?.id, kind: node.kind, facingDeg },
    ];
  });
  entries.sort(
    ([, a], [, b]) =>
      compareText(a.buildingId ?? '', b.buildingId ?? '') ||
      (a.level ?? 0) - (b.level ?? 0) ||
      a.lng - b.lng ||
      a.lat - b.lat,
  );
  return new Map(
    entries.map(([node, record], i) => [
      node,
      withoutBlanks({ id: `n${i.toString(36)}`, ...record }),
    ]),
  );
}

export function edgeRecords(nodes) {
  return [...nodes.keys()].flatMap((node) =>
    [...node.edges]
      .filter(({ from }) => from === node)
      .map(({ from, to, traits }) => {
        const [a, b] = [nodes.get(from), nodes.get(to)];
        // Rounded up, since an edge shorter than its straight line would slow the router.
        const metres = Math.max(haversineM(a.lng, a.lat, b.lng, b.lat), traits.leastM ?? 0.01);
        return withoutBlanks({
          fromId: a.id,
          toId: b.id,
          lengthM: Math.ceil(metres * 100) / 100,
          kind: traits.kind,
          stepFree: traits.stepFree && !from.stepped && !to.stepped,
          bidirectional: !traits.oneWay,
          escalator: traits.escalator || undefined,
          incline: traits.incline,
        });
      }),
  );
}

function buildingNames(tags) {
  const { nameAr, nameEn } = namesOf(tags);
  if (nameAr) return { nameAr, nameEn };
  const made = generatedNames({
    category: 'facility',
    type: 'building',
    code: nameEn ?? buildingCodeOf(tags),
  });
  return { nameAr: made.nameAr, nameEn: nameEn ?? made.nameEn, generatedLabel: true };
}

function buildingRecord(building, floors, entrances, geometry) {
  const { nameAr, nameEn, generatedLabel } = buildingNames(building.tags);
  const aliases = aliasesOf(building.tags);
  return withoutBlanks({
    id: building.id,
    code: buildingCodeOf(building.tags),
    nameAr,
    nameEn: nameEn ?? nameAr,
    generatedLabel,
    aliases: aliases.length ? aliases : undefined,
    outline: geometry.polygon(building.polygon),
    floors: unique(floors.map(({ level }) => level)).sort(ascending),
    entranceNodeIds: entrances.map(({ id }) => id),
  });
}

/** The buildings, each with the levels of its `floors` and with its entrances among `nodes`. */
export function buildingRecords(buildings, floors, nodes, geometry) {
  const byBuilding = (items) => groupBy(items, ({ buildingId }) => buildingId);
  const floorsOf = byBuilding(floors);
  const entrancesOf = byBuilding([...nodes.values()].filter(({ kind }) => kind === 'entrance'));
  return buildings
    .toSorted(byId)
    .map((building) =>
      buildingRecord(
        building,
        floorsOf.get(building.id) ?? [],
        entrancesOf.get(building.id) ?? [],
        geometry,
      ),
    );
}

function wordsOf({ tags, type, entranceOf, lodgers = [] }) {
  const described = describePlace(tags);
  if (type === 'building') {
    return {
      ...described,
      ...buildingNames(tags),
      code: buildingCodeOf(tags) ?? '',
      category: 'facility',
      type,
    };
  }
  if (entranceOf) {
    const { nameAr, nameEn } = buildingNames(entranceOf.tags);
    return {
      ...described,
      nameAr: `مدخل ${nameAr}`,
      nameEn: nameEn && `${nameEn} entrance`,
      generatedLabel: true,
      type,
    };
  }
  const lodgerNames = lodgers.flatMap((lodger) => Object.values(namesOf(lodger.tags)));
  const aliases = unique([...described.aliases, ...lodgerNames]).filter(
    (alias) => alias && alias !== described.nameAr && alias !== described.nameEn,
  );
  return { ...described, aliases, type: type ?? described.type };
}

/** Sets each draft's `id`, from its building and its code, and returns the places. */
export function placeRecords(drafts, nodes, plane) {
  const geometry = geometryIn(plane);
  const words = new Map(drafts.map((draft) => [draft, wordsOf(draft)]));
  assignIds(drafts, (draft) => {
    const { code, type, category, audience, ...names } = words.get(draft);
    const scope = draft.building?.id ?? 'outdoors';
    const own =
      slugOf(code) || slugOfName(names) || [type ?? category, audience].filter(Boolean).join('-');
    const first = type === 'building' ? scope : `${scope}/${own}`;
    return [first, String(draft.storey?.floor ?? 0), slugOfPosition(plane, draft.at)];
  });
  return drafts.toSorted(byId).map((draft) => {
    const [doorNodeId, ...others] = draft.doors.map((node) => nodes.get(node).id);
    return withoutBlanks({
      id: draft.id,
      ...withLabels(words.get(draft)),
      buildingId: draft.building?.id,
      level: draft.storey?.floor,
      doorNodeId,
      otherDoorNodeIds: others.length ? others : undefined,
      centroid: geometry.position(draft.at),
      outline: draft.polygon && geometry.polygon(draft.polygon),
      doorless: draft.doorless || undefined,
    });
  });
}
