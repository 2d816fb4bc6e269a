import { SaxesParser } from 'saxes';
import { ringsContain } from '../../../src/utils/geo.js';
import { InputError } from '../../InputError.js';
import { between } from '../geometry/vectors.js';

// JOSM keeps deleted objects in the file until they are uploaded.
const isDeleted = ({ action, visible }) => action === 'delete' || visible === 'false';
const toNumber = (text) => (text?.trim() ? Number(text) : NaN);

function parseObjects(text) {
  const objects = { node: new Map(), way: new Map(), relation: new Map() };
  const parser = new SaxesParser();
  let hasRoot = false;
  let current = null;
  parser.on('opentag', ({ name, attributes }) => {
    if (!hasRoot && name !== 'osm') {
      throw new InputError(`it is XML but not an OpenStreetMap file: it starts with <${name}>.`);
    }
    hasRoot = true;
    if (Object.hasOwn(objects, name)) {
      const { id, lon, lat } = attributes;
      current = { id, tags: [], parts: [], position: [toNumber(lon), toNumber(lat)] };
      if (!isDeleted(attributes)) objects[name].set(id, current);
    } else if (name === 'tag') current?.tags.push([attributes.k ?? '', attributes.v]);
    else if (name === 'nd') current?.parts.push(attributes.ref);
    else if (name === 'member' && attributes.type === 'way') current?.parts.push(attributes.ref);
  });
  parser.on('closetag', ({ name }) => {
    if (Object.hasOwn(objects, name)) current = null;
  });
  parser.on('error', (error) => {
    throw new InputError(
      /<\/osm>\s*$/.test(text) || (!hasRoot && !text.includes('<osm'))
        ? `it is not valid OpenStreetMap XML (line ${error.message})`
        : `it is cut short: it ends at line ${parser.line}, before </osm>. Save or copy it again.`,
    );
  });
  parser.write(text).close();
  return objects;
}

/** Joins a relation's ways end to end. Rings that do not close are left out. */
function closeRings(ways) {
  const unused = ways.map((way) => [...way.parts]);
  const rings = [];
  while (unused.length) {
    const ring = unused.pop();
    while (ring[0] !== ring.at(-1)) {
      const next = unused.findIndex((way) => [way[0], way.at(-1)].includes(ring.at(-1)));
      if (next < 0) break;
      const [way] = unused.splice(next, 1);
      ring.push(...(way[0] === ring.at(-1) ? way : way.reverse()).slice(1));
    }
    if (ring.length > 3 && ring[0] === ring.at(-1)) rings.push(ring);
  }
  return rings;
}

/** Sorts rings into polygons by nesting, since roles are often missing or wrong. */
function nestRings(rings) {
  const isInside = (ring, other) =>
    ring !== other &&
    ring.filter((point, i) => ringsContain([other], ...between(point, ring.at(i - 1)))).length >
      ring.length / 2;
  const depths = rings.map((ring) => rings.filter((other) => isInside(ring, other)).length);
  return rings.flatMap((outer, i) => {
    if (depths[i] % 2) return [];
    return [
      [outer, ...rings.filter((ring, j) => depths[j] === depths[i] + 1 && isInside(ring, outer))],
    ];
  });
}

/**
 * Reads OpenStreetMap XML.
 * @returns {{ shapes: object[], incomplete: object[], isFromOsm: boolean }} shapes are
 *   `{ tags: [key, value][], type, coordinates }`, with GeoJSON's single geometry types
 */
export function readOsm(text) {
  const { node: nodes, way: ways, relation: relations } = parseObjects(text);
  const isWhole = (way) => way?.parts.every((id) => nodes.has(id));
  const positionsOf = (ids) => ids.map((id) => nodes.get(id).position);
  const shapes = [];
  const incomplete = [];

  for (const { tags, position } of nodes.values()) {
    if (tags.length) shapes.push({ tags, type: 'Point', coordinates: position });
  }
  for (const way of ways.values()) {
    if (!isWhole(way)) incomplete.push(way);
    else shapes.push({ tags: way.tags, type: 'LineString', coordinates: positionsOf(way.parts) });
  }
  for (const relation of relations.values()) {
    const { tags, parts } = relation;
    if (!tags.some(([key, value]) => key === 'type' && value === 'multipolygon')) continue;
    const rings = closeRings(parts.map((id) => ways.get(id)).filter(isWhole));
    if (!rings.length) incomplete.push(relation);
    for (const coordinates of nestRings(rings.map(positionsOf))) {
      shapes.push({ tags, type: 'Polygon', coordinates });
    }
  }
  // An editor numbers new objects below zero; the server gives out the positive ids.
  const isFromOsm = [...nodes.keys()].some((id) => Number(id) > 0);
  return { shapes, incomplete, isFromOsm };
}
