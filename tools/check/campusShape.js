// The one definition of campus.json. A test holds docs/campus-format.md to it.
import { z } from 'zod';
import { AUDIENCES, CATEGORIES, TYPES } from '../../src/services/campus/placeKinds.js';
import { appSettingsFields } from '../campus/appSettings.js';

const id = z.string().min(1);
const name = z.string().regex(/\S/, 'it is blank');
const level = z.int();
const degrees = z.number();
const lng = z.number().min(-180).max(180);
const lat = z.number().min(-90).max(90);
export const lngLat = z.tuple([lng, lat]).meta({ title: '`[lng, lat]`' });

// GeoJSON lets a position go on with a height.
const position = z.tuple([lng, lat], z.number());
const geometry = (type, coordinates) => z.looseObject({ type: z.literal(type), coordinates });
const polygon = geometry('Polygon', z.array(z.array(position).min(4)).min(1)).meta({
  title: 'GeoJSON Polygon',
});
const lineString = geometry('LineString', z.array(position).min(2));

const ground = z
  .looseObject({
    type: z.literal('FeatureCollection'),
    features: z.array(
      z.looseObject({
        type: z.literal('Feature'),
        properties: z.looseObject({ kind: z.string() }),
        geometry: z.discriminatedUnion('type', [polygon, lineString]),
      }),
    ),
  })
  .meta({ title: 'GeoJSON FeatureCollection' });

const needs = (shape, meaning) => shape.describe(meaning);
const may = (shape, meaning) => shape.nullish().describe(meaning);
const record = (title, fields) => z.looseObject(fields).meta({ title });

const names = {
  nameAr: needs(name, 'its Arabic name'),
  nameEn: may(z.string(), 'its English name; without one the Arabic name is shown'),
  aliases: may(z.array(z.string()), 'other names that find it, in any language'),
  generatedLabel: may(z.boolean(), 'the Arabic name was made up from its kind and code'),
};
const whereabouts = {
  buildingId: may(id, 'its building; absent outdoors'),
  level: may(level, 'its floor; absent outdoors'),
};

const dataVersion = record('DataVersion', {
  version: needs(z.string(), 'changes whenever the content does'),
  builtAt: needs(z.string(), 'when it last did, as an ISO date'),
});

const building = record('Building', {
  id: needs(id, 'unique among buildings'),
  code: may(z.string(), 'its letter or number'),
  ...names,
  outline: needs(polygon, 'its outer wall, then its courts'),
  floors: needs(z.array(level), 'the levels that have a plan; 0 is the ground floor'),
  floorRefs: may(
    z.record(z.string(), name).meta({ title: 'text by level' }),
    "what the building's own signs call a level",
  ),
  entranceNodeIds: needs(z.array(id), 'its entrances'),
});

const floor = record('Floor', {
  buildingId: needs(id, 'its building'),
  level: needs(level, 'its level'),
  planImage: may(z.string(), "the plan's file, named from the built folder"),
  bounds: needs(z.array(lngLat).length(4), "the plan's four corners, from its top left clockwise"),
  rotation: may(degrees, 'turns `bounds` clockwise about their centre, in degrees'),
});

const place = record('Place', {
  id: needs(id, 'unique among places; favourites hold it, so it outlives releases'),
  code: may(z.string(), 'the number on its door'),
  ...names,
  category: needs(z.enum(CATEGORIES), 'its filter in search'),
  type: may(z.string(), `gives it an icon and search words if it is ${TYPES.join(', ')}`),
  audience: may(z.enum(AUDIENCES), 'whom toilets or a prayer room are for'),
  wheelchair: may(z.boolean(), 'whether toilets take a wheelchair'),
  ...whereabouts,
  doorNodeId: needs(id, 'where routes to it end; in its building and on its floor'),
  otherDoorNodeIds: may(z.array(id), 'further doors; a route takes the cheapest'),
  doorless: may(z.boolean(), 'no door is drawn, so `doorNodeId` is in the corridor beside it'),
  undrawn: may(z.boolean(), "it is listed and not drawn, so its doors are its building's"),
  square: may(z.boolean(), 'it is open ground that routes cross'),
  centroid: needs(lngLat, 'where its label goes'),
  outline: may(polygon, 'its walls'),
});

const node = record('Node', {
  id: needs(id, 'unique among nodes; it may change with each import'),
  lng: needs(lng, 'longitude in WGS 84'),
  lat: needs(lat, 'latitude in WGS 84'),
  ...whereabouts,
  kind: needs(z.enum(['path', 'door', 'stair', 'elevator', 'entrance']), 'what stands there'),
  facingDeg: may(degrees, 'the compass direction of someone who goes in by this door'),
});

const edge = record('Edge', {
  fromId: needs(id, 'the node that it leaves'),
  toId: needs(id, 'the node that it reaches'),
  lengthM: needs(z.number().nonnegative(), 'its length in metres'),
  kind: needs(z.enum(['walk', 'stairs', 'elevator', 'ramp']), 'sets its cost and its wording'),
  stepFree: needs(z.boolean(), 'whether a step-free route may take it'),
  bidirectional: needs(z.boolean(), 'whether it may be walked back'),
  incline: may(z.enum(['up', 'down']), 'how steps or a ramp on one floor go, from `fromId`'),
  escalator: may(z.boolean(), 'these stairs move'),
  unmapped: may(z.boolean(), 'it crosses open ground by guess'),
});

const qrAnchor = record('QrAnchor', {
  code: needs(id, 'what the sign holds; unique whatever its case and separators'),
  nodeId: needs(id, 'where its reader stands'),
  headingDeg: may(degrees, 'the compass direction that its reader faces'),
  labelAr: needs(name, 'where it hangs, in Arabic'),
  labelEn: may(z.string(), 'the same in English'),
  proposed: may(z.string(), 'the import chose its spot; says what it is beside'),
});

/** Each field alone. Whether the fields agree with each other is checked afterwards. */
export const campusShape = record('Campus', {
  dataVersion: needs(dataVersion, "shown in the app's Settings"),
  nameAr: may(z.string(), "the campus's Arabic name"),
  nameEn: may(z.string(), 'its English name'),
  attribution: may(z.string(), 'the credit shown on the map'),
  demo: may(z.boolean(), 'the campus is invented'),
  siteUrl: may(z.url(), 'where the web app is published; see [the site](site.md)'),
  formerSiteUrls: may(z.array(z.url()), 'earlier addresses that signs may still hold'),
  app: appSettingsFields.app.meta({
    title: 'as in `settings.json`',
    description: "the app's name, colour, icon and ids",
  }),
  buildings: needs(z.array(building), "the campus's own buildings"),
  floors: needs(z.array(floor), 'their plans'),
  places: needs(z.array(place), 'all that can be found and routed to'),
  nodes: needs(z.array(node), 'the points of the walking graph'),
  edges: needs(z.array(edge), 'its links'),
  qrAnchors: needs(z.array(qrAnchor), 'the QR signs'),
  ground: may(ground, 'polygons and lines drawn under the buildings, each by its `kind`'),
});
