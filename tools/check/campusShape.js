import { z } from 'zod';
import { CATEGORIES } from '../../src/services/campus/placeKinds.js';

const id = z.string().min(1);
const lng = z.number().min(-180).max(180);
const lat = z.number().min(-90).max(90);
export const lngLat = z.tuple([lng, lat]);

const polygon = z.looseObject({ coordinates: z.array(z.array(z.array(z.number()).min(2))) });
const whereabouts = { buildingId: id.nullish(), level: z.int().nullish() };
const listOf = (fields) => z.array(z.looseObject(fields));

/** The fields that the app relies on. Whether they agree with each other is checked afterwards. */
export const campusShape = z.looseObject({
  buildings: listOf({
    id,
    nameAr: z.string(),
    outline: polygon.nullish(),
    floors: z.array(z.int()),
    entranceNodeIds: z.array(id),
  }),
  floors: listOf({ buildingId: id, level: z.int(), planImage: z.string().nullish() }),
  places: listOf({
    id,
    ...whereabouts,
    nameAr: z.string(),
    category: z.enum(CATEGORIES),
    doorNodeId: id,
    otherDoorNodeIds: z.array(id).nullish(),
    centroid: lngLat,
    outline: polygon.nullish(),
  }),
  nodes: listOf({
    id,
    ...whereabouts,
    lng,
    lat,
    kind: z.enum(['path', 'door', 'stair', 'elevator', 'entrance']),
  }),
  edges: listOf({
    fromId: id,
    toId: id,
    lengthM: z.number().nonnegative(),
    kind: z.enum(['walk', 'stairs', 'elevator', 'ramp']),
    stepFree: z.boolean(),
    bidirectional: z.boolean(),
  }),
  qrAnchors: listOf({ code: id, nodeId: id, labelAr: z.string() }),
});
