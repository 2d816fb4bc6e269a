import { uniqBy } from 'es-toolkit/array/uniqBy';
import { roleOf } from '../../tags/roles.js';
import { cleanTags } from '../cleanTags.js';
import { partCounter } from '../limits.js';
import { polygonsOf } from './rings.js';

// An editor numbers new objects below zero; the server gives out the positive ids.
const isFromServer = (id) => Number(id) > 0;

/**
 * Returns `partOf(type, id, pick)`: what `pick` takes from an object of the file, or else from the
 * one with its id in another file. The file's own comes first, as editors number each file afresh.
 */
const partFinder = (files) => (type, id, pick) => {
  for (const objects of files) {
    const object = objects[type].get(id);
    const part = object && !object.isDeleted ? pick(object) : undefined;
    if (part) return part;
  }
  return undefined;
};

const unlessEmpty = (list) => (list.length ? list : undefined);

/** The stretches of a line between its missing points. */
function knownStretches(positions) {
  const stretches = [[]];
  for (const position of positions) {
    if (position) stretches.at(-1).push(position);
    else stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

/** What is left of a shape that lacks points: a path as far as it goes, or a place as a point. */
function remainsOf({ tags, middle }, positions = []) {
  const clean = cleanTags([...tags]);
  if (
    roleOf(clean, 'LineString') === 'way' &&
    clean.area !== 'yes' &&
    clean.indoor !== 'corridor'
  ) {
    return knownStretches(positions).map((coordinates) => ({ type: 'LineString', coordinates }));
  }
  return middle && roleOf(clean, 'Point') === 'spot'
    ? [{ type: 'Point', coordinates: middle }]
    : [];
}

/**
 * Gives one file's objects their positions, with help from `all` the files of the import.
 * @returns {{ shapes: object[], incomplete: object[], isFromOsm: boolean, lendsPoints: boolean }}
 *   a shape is `{ id?, tags: [key, value][], type, coordinates }`, with GeoJSON's single geometry types
 */
export function osmShapes(own, all) {
  const partOf = partFinder([own, ...all]);
  const count = partCounter();
  const positionOf = (id) => partOf('node', id, (node) => node.position);
  function positionsOf(points) {
    count(points.length);
    return points.map(({ ref, position }) => position ?? positionOf(ref));
  }
  const lineOf = (id) => positionsOf(partOf('way', id, (way) => unlessEmpty(way.points)) ?? []);
  const isWhole = (positions) => positions.length > 0 && positions.every(Boolean);

  // Each gives the object's geometries, or else `remains`.
  const drawers = {
    node({ id }) {
      const coordinates = positionOf(id);
      return coordinates ? { whole: [{ type: 'Point', coordinates }] } : { remains: [] };
    },
    way(way) {
      const coordinates = lineOf(way.id);
      if (!isWhole(coordinates)) return { remains: remainsOf(way, coordinates) };
      return { whole: [{ type: 'LineString', coordinates }] };
    },
    relation(relation) {
      if (relation.tags.get('type') !== 'multipolygon') return { whole: [] };
      const members = partOf('relation', relation.id, (each) => unlessEmpty(each.members)) ?? [];
      const lines = uniqBy(members, ({ ref }) => ref).map(({ ref, points }) =>
        points.length ? positionsOf(points) : lineOf(ref),
      );
      const polygons = polygonsOf(lines.filter(isWhole));
      if (!polygons.length) return { remains: remainsOf(relation) };
      return { whole: polygons.map((coordinates) => ({ type: 'Polygon', coordinates })) };
    },
  };

  const lendsPoints = all.length > 1 && own.node.size + own.way.size + own.relation.size > 0;
  const shapes = [];
  const incomplete = [];
  for (const [type, draw] of Object.entries(drawers)) {
    for (const object of own[type].values()) {
      if (object.isDeleted || object.tags.size === 0) continue;
      const name = `${type}/${object.id}`;
      const tags = [...object.tags];
      const id = isFromServer(object.id) ? name : undefined;
      const { whole, remains } = draw(object);
      if (remains) incomplete.push({ id: name, tags });
      for (const geometry of whole ?? remains) shapes.push({ id, tags, ...geometry });
    }
  }
  return { shapes, incomplete, isFromOsm: shapes.some(({ id }) => id), lendsPoints };
}
