import { minBy } from '../collections.js';
import {
  areaOf,
  contains,
  distanceToPolygon,
  grow,
  middleOf,
  thicken,
} from './geometry/polygons.js';
import { createIndex } from './geometry/spatialIndex.js';
import { assignIds, slugOf, slugOfName, slugOfPosition } from './ids.js';
import { pointsOf } from './read/features.js';
import { isNamed, namesOf, typeOf } from './tags/placeKinds.js';
import { isSite } from './tags/roles.js';
import { sortWays } from './ways.js';

const INDOOR_AREAS = ['room', 'hall', 'slope', 'stairwell', 'lift'];
const INDOOR_DETAILS = ['wall', 'obstacle', 'slab'];
const OVERHANG_M = 3;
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

/** Makes up outlines around rooms and corridors that were drawn with no building. */
function outlinesAround(strays) {
  const footprints = strays.flatMap(({ polygon, line }) =>
    polygon ? [polygon] : thicken([line], 2),
  );
  return grow(grow(footprints, OVERHANG_M), -OVERHANG_M + 0.05).map(([outer]) => ({
    role: 'building',
    tags: { building: 'yes' },
    polygon: [outer],
    areaM2: areaOf([outer]),
    at: middleOf([outer]),
  }));
}

/** Sets `building` on each feature that lies in one or reaches out of one; returns the rest. */
function placeInBuildings(features, buildingAt) {
  for (const feature of features) {
    feature.building =
      buildingAt(feature.at) ??
      pointsOf(feature)
        .map((point) => buildingAt(point, OVERHANG_M))
        .find(Boolean);
  }
  return features.filter((feature) => !feature.building);
}

function isOnCampus({ tags, at }, sites) {
  if (!isNamed(tags) && !buildingCodeOf(tags)) return false;
  if (TEACHING.includes(tags.building) || isSite(tags)) return true;
  if (sites.length) return sites.some(({ polygon }) => contains(polygon, at));
  return !NEIGHBOURS.test(tags.building) && !tags.shop && (!tags.amenity || Boolean(typeOf(tags)));
}

/**
 * Sorts the map's buildings into the campus's own and its neighbours, and its features into
 * indoors and outdoors. Indoor features get their `building`.
 */
export function findBuildings(features, plane, notes) {
  const withRole = (...roles) => features.filter(({ role }) => roles.includes(role));
  const outlines = withRole('building');
  const enclosed = outlines.filter(({ tags }) => tags.building !== 'roof');
  const drawnAt = createBuildingFinder(enclosed);
  const ways = sortWays(withRole('way'), drawnAt);
  const indoorWays = ways.filter(({ isIndoors }) => isIndoors);
  const spaces = [...withRole(...INDOOR_AREAS).filter(({ polygon }) => polygon), ...indoorWays];

  const strays = placeInBuildings(spaces, drawnAt);
  const madeUp = outlinesAround(strays);
  madeUp.forEach((building) => notes.add('noOutline', building));
  placeInBuildings(strays, createBuildingFinder(madeUp));

  const mapped = new Set(spaces.map(({ building }) => building).filter(Boolean));
  const details = withRole(...INDOOR_DETAILS);
  placeInBuildings(details, createBuildingFinder([...mapped]));

  const sites = withRole('ground').filter(({ tags }) => isSite(tags));
  const own = [...outlines, ...madeUp].filter(
    (each) => mapped.has(each) || isOnCampus(each, sites),
  );
  assignIds(own, ({ tags, at }) => [
    slugOf(buildingCodeOf(tags)) || slugOfName(namesOf(tags)) || 'building',
    slugOfPosition(plane, at),
  ]);
  const owned = new Set(own);
  return {
    own,
    neighbours: outlines.filter((building) => !owned.has(building)),
    enclosed: [...enclosed, ...madeUp],
    sites,
    indoorFeatures: [...spaces, ...details].filter(({ building }) => building),
    outdoorWays: ways.filter(({ isIndoors }) => !isIndoors),
  };
}
