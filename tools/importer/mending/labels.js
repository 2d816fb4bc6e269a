import { groupBy } from '../../collections.js';
import { contains, squareAround } from '../geometry/polygons.js';
import { createIndex } from '../geometry/spatialIndex.js';
import {
  createDrawnBuildingFinder,
  isKnownByName,
  isTeachingBuilding,
} from '../layout/buildings.js';
import { pointsOf } from '../read/features.js';
import { standsOn } from '../tags/levels.js';
import { isSite, roleOf } from '../tags/roles.js';
import { isSet } from '../tags/values.js';

const POINT_BUILDING_HALF_M = 2;

const namesBuilding = ({ tags }) => isSite(tags) || (isSet(tags.building) && !tags.level);

/** Finds the smallest room on a label's floor, or the building, that it stands in. */
function createHolderFinder(features) {
  const buildingAt = createDrawnBuildingFinder(features);
  const rooms = createIndex(
    features.filter(({ role }) => role === 'room').sort((a, b) => a.areaM2 - b.areaM2),
    pointsOf,
  );
  return (label) =>
    namesBuilding(label)
      ? buildingAt(label.at)
      : rooms
          .around([label.at])
          .find((room) => standsOn(room, label.levels[0]) && contains(room.polygon, label.at));
}

/** A label says nothing of a room that has another code, or that stands on further floors. */
function fits(label, holder) {
  if (holder.role === 'building') return !isKnownByName(holder.tags);
  const { ref = holder.tags.ref } = label.tags;
  return (holder.tags.ref ?? ref) === ref && holder.repeats.length <= label.repeats.length;
}

function withLabel(holder, label) {
  const tags = { ...label.tags, ...holder.tags };
  if (tags.building === 'yes') tags.building = label.tags.building ?? 'yes';
  // A name may show a room to be a lift or stairs.
  return { ...holder, tags, role: roleOf(tags, 'Polygon') };
}

const asBuilding = (label) => ({
  ...label,
  role: 'building',
  polygon: squareAround(label.at, POINT_BUILDING_HALF_M),
  areaM2: (2 * POINT_BUILDING_HALF_M) ** 2,
});

/** Gives each room and building the code and names of the one label point that stands in it. */
export function withLabelsApplied(features, notes) {
  const labels = features.filter(({ role }) => role === 'label');
  if (!labels.length) return features;
  const byHolder = groupBy(labels, createHolderFinder(features));
  const labelOf = new Map(
    [...byHolder]
      .filter(([holder, own]) => holder && own.length === 1 && fits(own[0], holder))
      .map(([holder, [label]]) => [holder, label]),
  );
  const applied = new Set(labelOf.values());
  for (const label of labels) {
    if (label.tags.ref && !applied.has(label) && !namesBuilding(label))
      notes.add('strayLabel', label, { level: label.levels[0] });
  }
  const alone = (byHolder.get(undefined) ?? []).filter(({ tags }) => isTeachingBuilding(tags));
  return [
    ...features
      .filter(({ role }) => role !== 'label')
      .map((each) => (labelOf.has(each) ? withLabel(each, labelOf.get(each)) : each)),
    ...alone.filter(namesBuilding).map(asBuilding),
  ];
}
