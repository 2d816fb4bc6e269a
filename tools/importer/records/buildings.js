import { uniq } from 'es-toolkit/array/uniq';
import { ascending, groupBy } from '../../collections.js';
import { byId } from '../ids.js';
import { generatedNames } from '../labels.js';
import { buildingCodeOf, createBuildingFinder } from '../layout/buildings.js';
import { ON_OUTLINE_M } from '../outdoor/entrances.js';
import { aliasesOf, namesOf } from '../tags/placeKinds.js';
import { floorRefsOf } from './floorRefs.js';
import { withoutBlanks } from './geometry.js';

export function buildingNames(tags) {
  const { nameAr, nameEn } = namesOf(tags);
  if (nameAr) return { nameAr, nameEn };
  const made = generatedNames({
    category: 'facility',
    type: 'building',
    code: nameEn ?? buildingCodeOf(tags),
  });
  return { nameAr: made.nameAr, nameEn: nameEn ?? made.nameEn, generatedLabel: true };
}

function buildingRecord(building, { sketches, entrances, features }, geometry) {
  const floors = uniq(sketches.map(({ level }) => level)).sort(ascending);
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
    floors,
    floorRefs: floorRefsOf(features, floors),
    entranceNodeIds: entrances.map(({ id }) => id),
  });
}

/** The buildings, each with the levels of its `sketches` and with its entrances among `nodes`. */
export function buildingRecords({ buildings, indoors }, features, sketches, nodes, geometry) {
  const byBuilding = (items) => groupBy(items, ({ buildingId }) => buildingId);
  const sketchesOf = byBuilding(sketches);
  const entrancesOf = byBuilding([...nodes.values()].filter(({ kind }) => kind === 'entrance'));
  const buildingAt = createBuildingFinder(buildings.own);
  const points = features.filter(
    ({ polygon, line, tags }) => !polygon && !line && tags['level:ref'],
  );
  const featuresOf = groupBy(
    [...indoors, ...points],
    ({ building, at }) => building ?? buildingAt(at, ON_OUTLINE_M),
  );
  return buildings.own.toSorted(byId).map((building) => {
    const contents = {
      sketches: sketchesOf.get(building.id) ?? [],
      entrances: entrancesOf.get(building.id) ?? [],
      features: featuresOf.get(building) ?? [],
    };
    return buildingRecord(building, contents, geometry);
  });
}
