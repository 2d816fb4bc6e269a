import { minBy } from 'es-toolkit/array/minBy';
import { contains, distanceToPolygon } from '../geometry/polygons.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { slugOf, slugOfName, slugOfPosition, withIds } from '../ids.js';
import { pointsOf } from '../read/features.js';
import { isNamed, namesOf, typeOf } from '../tags/placeKinds.js';
import { isSite } from '../tags/roles.js';

const TEACHING = ['university', 'college', 'school'];
const NEIGHBOURS =
  /^(apartments|residential|house|detached|terrace|commercial|retail|hotel|church|garages?|construction)$/;

export const buildingCodeOf = (tags) => tags['ref:building'] ?? tags.ref ?? tags.loc_ref;

/** Finds the building at or near a point. Where outlines overlap, the smaller one counts. */
export function createBuildingFinder(buildings) {
  const index = createIndex(
    buildings.toSorted((a, b) => a.areaM2 - b.areaM2),
    pointsOf,
  );
  return (point, withinM = 0) => {
    const near = index.around([point], withinM);
    const holder = near.find(({ polygon }) => contains(polygon, point));
    if (holder || !withinM) return holder;
    const nearest = minBy(near, ({ polygon }) => distanceToPolygon(polygon, point));
    return nearest && distanceToPolygon(nearest.polygon, point) <= withinM ? nearest : undefined;
  };
}

/** The same over every building that is drawn among `features`. */
export const createDrawnBuildingFinder = (features) =>
  createBuildingFinder(features.filter(({ role }) => role === 'building'));

export const isKnownByName = (tags) => isNamed(tags) || Boolean(buildingCodeOf(tags));

export const isTeachingBuilding = ({ building }) => TEACHING.includes(building);

function isOnCampus({ tags, at }, sites) {
  if (!isKnownByName(tags)) return false;
  if (isTeachingBuilding(tags) || isSite(tags)) return true;
  if (sites.length) return sites.some(({ polygon }) => contains(polygon, at));
  return !NEIGHBOURS.test(tags.building) && !tags.shop && (!tags.amenity || Boolean(typeOf(tags)));
}

/** A Map from each of the campus's own outlines to a copy with its id. `mapped` ones have floors. */
export function findOwnBuildings(outlines, mapped, sites, plane) {
  const own = outlines.filter((outline) => mapped.has(outline) || isOnCampus(outline, sites));
  const identified = withIds(own, ({ tags, at }) => [
    slugOf(buildingCodeOf(tags)) || slugOfName(namesOf(tags)) || 'building',
    slugOfPosition(plane, at),
  ]);
  return new Map(own.map((outline, i) => [outline, identified[i]]));
}
