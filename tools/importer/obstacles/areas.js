// Obstacles from ground that stops someone: areas, and the ground that steps and other ways cover.
import { omit } from 'es-toolkit/object/omit';
import { contains, polygonsOf, segmentsOf, stripAlong } from '../geometry/polygons.js';
import { createWalls } from '../geometry/spatialIndex.js';
import {
  directionTo,
  distance,
  endsOfLine,
  leftOf,
  moved,
  reversed,
  segmentsOfLine,
  skewOf,
} from '../geometry/vectors.js';
import { endsOf } from '../graph/Graph.js';
import {
  crossingOf,
  groundPassageOf,
  isOutOfUse,
  isSteps,
  OPEN_TO_ALL,
  passageOf,
  stopsMore,
} from '../tags/passage.js';
import { groundKindOf, isThing } from '../tags/roles.js';
import { metresOf } from '../tags/values.js';
import { edgeKindOf, inclineOf, isRoad } from '../tags/wayTraits.js';
import { GRAZE_M, levelWith, patchesOfArea, sparesRamps } from './obstacle.js';

const USUAL_WIDTH_M = 1.5;
const WIDEST_WAY_M = 100;
export const WIDEST_CORRIDOR_M = 6;
const OVERLAP_WIDTH_M = 0.5;
const OVERLAP_SKEW = Math.sin(Math.PI / 12);
const MIDDLE_WIDTH_M = 0.1;
const LANDING_M = 0.3;

export const widthOf = ({ tags }) => Math.min(metresOf(tags.width) || USUAL_WIDTH_M, WIDEST_WAY_M);

/** The segment from side to side of a corridor or narrow square that passes through `at`. */
export function spanAcross(surface, at, across) {
  const walls = createWalls(segmentsOf([surface]));
  const ends = [across, reversed(across)].map((side) =>
    moved(at, side, walls.freeRun(at, side, WIDEST_CORRIDOR_M) + 0.1),
  );
  return distance(...ends) <= WIDEST_CORRIDOR_M + 0.25 ? ends : undefined;
}

/** Strips along a line that stop `insetM` short of its ends, and overlap at its bends. */
function stripsAlong(line, widthM, insetM) {
  const inFrom = (end, next) =>
    moved(end, directionTo(end, next), Math.min(insetM + GRAZE_M, distance(end, next) / 3));
  const inner = [inFrom(line[0], line[1]), ...line.slice(1, -1), inFrom(line.at(-1), line.at(-2))];
  return segmentsOfLine(inner).map((segment) => stripAlong(segment, widthM, -GRAZE_M));
}

/** The ground that a way covers, segment by segment. With no width given, it fills a corridor that it lies in. */
function footprintOf(way, surfaces) {
  const { line, tags, at } = way;
  const surface = !tags.width && surfaces.around([at]).find(({ polygon }) => contains(polygon, at));
  const left = leftOf(directionTo(...endsOfLine(line)));
  const span = surface && spanAcross(surface, at, left);
  const offCentreM = span ? (distance(at, span[0]) - distance(at, span[1])) / 2 : 0;
  const widthM = (span ? distance(...span) : widthOf(way)) - 2 * GRAZE_M;
  const centred = line.map((point) => moved(point, left, offCentreM));
  return stripsAlong(centred, widthM, GRAZE_M);
}

function upwardOf({ line, tags }) {
  const incline = inclineOf(tags);
  const direction = incline && directionTo(...endsOfLine(line));
  return incline === 'down' ? reversed(direction) : direction;
}

/** Whether an area is a thing of its own, such as sand, a playground or a car park, and not paving or floor. */
const isCover = ({ role, tags }) =>
  ['ground', 'restriction'].includes(role) && groundKindOf(tags) !== 'square' && isThing(tags);

/** On a building or a car park, `access` and `wheelchair` say nothing of the ways through it. */
function passageOverArea({ role, tags }) {
  if (role === 'building') return { ...crossingOf(omit(tags, ['access', 'foot'])), stepFree: true };
  if (!isCover({ role, tags })) return crossingOf(tags);
  const kind = groundKindOf(tags);
  if (kind === 'site') return OPEN_TO_ALL;
  if (isOutOfUse(tags) || (kind === 'green' && tags.access === 'no')) return passageOf(tags);
  // A lawn is cut out of the squares that it stands on, and a park's surface is not its paths'.
  return kind === 'green' ? OPEN_TO_ALL : groundPassageOf(tags);
}

export const restrictsGround = (area) => stopsMore(passageOverArea(area), OPEN_TO_ALL);

/**
 * @param {{ indoors: boolean, outdoors: boolean }} where which edges the area can hold
 * @param {object} restricted an index of the areas that restrict their ground
 */
export function obstaclesOfArea(feature, where, restricted) {
  const passage = passageOverArea(feature);
  if (!stopsMore(passage, OPEN_TO_ALL)) return [];
  const isLevel = levelWith(feature, where);
  // A hall that is not public is a space of its own, so only the lines drawn over it need telling.
  const isOwnSpace = ['hall', 'slope'].includes(feature.role) && passage.access !== 'public';
  const holds = (edge) =>
    isLevel(edge) &&
    !sparesRamps(passage, edge) &&
    !(isOwnSpace && !edge.traits.isDrawn && passage.stepFree) &&
    !(passage.access === 'public' && isCover(feature) && edge.traits.hasOwnSurface);
  const fields = { feature, passage, holds, isSteps: isSteps(feature.tags) };
  const touching = restricted
    .around(feature.polygon[0], GRAZE_M)
    .filter((other) => other.at !== feature.at && `${other.levels}` === `${feature.levels}`);
  return patchesOfArea(feature.polygon, polygonsOf(touching)).map((polygon) => ({
    ...fields,
    polygon,
  }));
}

/** A path that is drawn along a stricter one takes on its passage. */
const overlapsOf = (way, fields, isLevel) =>
  segmentsOfLine(way.line).map((segment) => ({
    ...fields,
    polygon: stripAlong(segment, OVERLAP_WIDTH_M, GRAZE_M),
    holds: (edge) =>
      edge.traits.isDrawn && isLevel(edge) && skewOf(segment, endsOf(edge)) < OVERLAP_SKEW,
  }));

/** A path that is drawn across the middle of a flight has steps in its way. */
function middlesOf({ line }, fields, isCrossing) {
  const holds = (edge) => edge.traits.isDrawn && isCrossing(edge);
  return stripsAlong(line, MIDDLE_WIDTH_M, LANDING_M).map((polygon) => ({
    ...fields,
    polygon,
    holds,
  }));
}

/** @param {object} surfaces an index of the halls or squares that the way may lie in */
export function obstaclesOfWay(way, surfaces, where) {
  const { tags } = way;
  const passage = passageOf(tags);
  if (!stopsMore(passage, OPEN_TO_ALL) || isRoad(tags) || edgeKindOf(tags) === 'elevator')
    return [];
  const isOnLevel = levelWith(way, where);
  const isLevel = (edge) => isOnLevel(edge) && !sparesRamps(passage, edge);
  const fields = { feature: way, passage, isSteps: isSteps(tags), upward: upwardOf(way) };
  const hasWidth = metresOf(tags.width) > USUAL_WIDTH_M;
  // A rough path of unknown width across a square leaves the rest of the square as it is.
  const coversGround = fields.isSteps || hasWidth || where.indoors;
  const meetsAtEnd = (edge) =>
    endsOf(edge).some((at) => endsOfLine(way.line).some((end) => distance(at, end) < LANDING_M));
  const isCrossing = (edge) => isLevel(edge) && !meetsAtEnd(edge);
  const holds = (edge) => (edge.traits.isDrawn ? hasWidth && isCrossing(edge) : isLevel(edge));
  const footprints = coversGround ? footprintOf(way, surfaces) : [];
  return [
    ...overlapsOf(way, fields, isLevel),
    ...(fields.isSteps ? middlesOf(way, fields, isCrossing) : []),
    ...footprints.map((polygon) => ({ ...fields, polygon, holds })),
  ];
}
