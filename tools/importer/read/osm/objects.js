// OpenStreetMap's nodes, ways and relations, as editors, the API and Overpass write them.
import { SaxesParser } from 'saxes';
import { InputError } from '../../../InputError.js';
import { assertShallow, partCounter } from '../limits.js';

/**
 * @typedef {object} OsmObject
 * @property {string} id
 * @property {Map<string, string>} tags
 * @property {number[]} [position] a node's
 * @property {{ ref?: string, position?: number[] }[]} points a way's
 * @property {{ ref: string, points: object[] }[]} members a relation's ways
 * @property {number[]} [middle] all that Overpass's `out center` and `out bb` say of a shape
 */

const emptyObjects = () => ({ node: new Map(), way: new Map(), relation: new Map() });

const toNumber = (text) => (String(text ?? '').trim() ? Number(text) : NaN);
const positionOf = (point) =>
  (point?.lon ?? point?.lat) === undefined ? undefined : [point.lon, point.lat].map(toNumber);
const middleOfBox = ({ minlon, maxlon, minlat, maxlat }) => [
  (toNumber(minlon) + toNumber(maxlon)) / 2,
  (toNumber(minlat) + toNumber(maxlat)) / 2,
];

const newObject = (attributes) => ({
  id: String(attributes.id),
  version: Number(attributes.version),
  // JOSM keeps deleted objects in the file until they are uploaded.
  isDeleted: attributes.action === 'delete' || String(attributes.visible) === 'false',
  tags: new Map(),
  position: positionOf(attributes),
  points: [],
  members: [],
});

const knownIn = (points) => points.length + points.filter(({ position }) => position).length;
const knownInMembers = (members) => members.length + knownIn(members.flatMap((way) => way.points));
const fuller = (a, b, measure) => (measure(b) > measure(a) ? b : a);

/** Overpass prints an object once for each statement that finds it, each time with other parts. */
function joinedCopies(a, b) {
  if (a.version < b.version) return b;
  if (b.version < a.version) return a;
  return {
    id: a.id,
    version: a.version || b.version,
    isDeleted: a.isDeleted || b.isDeleted,
    tags: new Map([...a.tags, ...b.tags]),
    position: a.position ?? b.position,
    middle: a.middle ?? b.middle,
    points: fuller(a.points, b.points, knownIn),
    members: fuller(a.members, b.members, knownInMembers),
  };
}

function keep(byId, object) {
  const earlier = byId.get(object.id);
  byId.set(object.id, earlier ? joinedCopies(earlier, object) : object);
}

/** Overpass ends a well-formed file with a remark where it ran out of time or memory. */
function assertFinished(remark) {
  if (!/error/i.test(remark)) return;
  throw new InputError(
    `Overpass stopped before the end, so objects are missing (${remark.trim().slice(0, 200)}). Download it again.`,
  );
}

function addPart(object, name, attributes, member) {
  if (name === 'tag') object.tags.set(attributes.k ?? '', attributes.v);
  else if (name === 'center') object.middle = positionOf(attributes);
  else if (name === 'bounds') object.middle ??= middleOfBox(attributes);
  else if (name === 'nd') {
    (member ?? object).points.push({ ref: attributes.ref, position: positionOf(attributes) });
  }
}

/** The objects of OpenStreetMap XML, as `{ node, way, relation }`, each a Map by id. */
export function objectsInXml(text) {
  const objects = emptyObjects();
  const parser = new SaxesParser();
  const count = partCounter();
  const open = [];
  let hasRoot = false;
  let object, member;
  parser.on('opentag', ({ name, attributes }) => {
    if (!hasRoot && name !== 'osm') {
      const advice = name === 'html' ? ' The download gave a web page in place of the map.' : '';
      throw new InputError(
        `it is XML but not an OpenStreetMap file: it starts with <${name}>.${advice}`,
      );
    }
    hasRoot = true;
    assertShallow(open.push(name));
    count();
    if (Object.hasOwn(objects, name)) object = newObject(attributes);
    else if (name === 'member') {
      member = { ref: attributes.ref, points: [] };
      if (attributes.type === 'way') object?.members.push(member);
    } else if (object) addPart(object, name, attributes, member);
    else if (name === 'remark') parser.on('text', assertFinished);
  });
  parser.on('closetag', ({ name }) => {
    open.pop();
    if (name === 'member') member = undefined;
    else if (name === 'remark') parser.off('text');
    else if (object && Object.hasOwn(objects, name)) {
      // A diff shows each object as it was, and then as it is.
      if (!open.includes('old')) keep(objects[name], object);
      object = undefined;
    }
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

const listed = (list) => (Array.isArray(list) ? list : []);

function pointsInJson({ nodes, geometry }) {
  const [refs, positions] = [listed(nodes), listed(geometry)];
  return (refs.length ? refs : positions).map((_, i) => ({
    ref: refs[i]?.toString(),
    position: positionOf(positions[i]),
  }));
}

/** The same from Overpass's `[out:json]`. */
export function objectsInJson({ elements, remark }) {
  assertFinished(String(remark));
  const objects = emptyObjects();
  for (const element of elements.filter((each) => Object.hasOwn(objects, each?.type))) {
    keep(objects[element.type], {
      ...newObject(element),
      tags: new Map(Object.entries(element.tags ?? {})),
      middle:
        positionOf(element.center) ?? (element.bounds ? middleOfBox(element.bounds) : undefined),
      points: pointsInJson(element),
      members: listed(element.members)
        .filter((member) => member?.type === 'way')
        .map((way) => ({ ref: String(way.ref), points: pointsInJson(way) })),
    });
  }
  return objects;
}
