import { findAnchor } from '../src/services/guidance/signs.js';
import { floorDescriber } from './describe.js';
import { InputError } from './InputError.js';
import { placeFinder } from './placeFinder.js';

const LNG_LAT = /^([-+]?\d+(?:\.\d+)?)\s*,\s*([-+]?\d+(?:\.\d+)?)$/;

const SNAP_PROBLEMS = {
  insideBuilding: 'is inside a building, which says nothing of the floor. Name a place or QR code',
  farFromCampus: 'is far from the campus. Give the longitude first, then the latitude',
  needStart: 'has no usable path within 40 m',
};

function onlyOne(places, text, campus) {
  if (places.length <= 1) return places[0];
  const floorText = floorDescriber(campus);
  const choices = places.map((place) => `${place.id} (${floorText(place)})`).join('; ');
  throw new InputError(`"${text}" fits ${places.length} places. Give one's id: ${choices}.`);
}

function placeWritten(campus, text) {
  const coded = campus.places.filter(({ code }) => code === text);
  return campus.places.find(({ id }) => id === text) ?? onlyOne(coded, text, campus);
}

const placeAlike = (campus, text) => onlyOne(placeFinder(campus.places)(text), text, campus);

/** The place that a code or id names. */
export function findDestination(campus, text) {
  const place = placeWritten(campus, text) ?? placeAlike(campus, text);
  if (place) return place;
  throw new InputError(`No place has the code or id "${text}". The search command finds both.`);
}

async function snapped(campus, [text, lng, lat], stepFree) {
  const { createSnapper } = await import('../src/services/guidance/snapping.js');
  const { nodeIds, problem } = createSnapper(campus).snap({ lng: +lng, lat: +lat }, { stepFree });
  if (problem) throw new InputError(`${text} ${SNAP_PROBLEMS[problem]}.`);
  return nodeIds.map((nodeId) => ({ nodeId }));
}

/**
 * Where a route may start, best first. What is written exactly is preferred to what is only alike.
 * @returns {Promise<{ nodeId: string, headingDeg?: number }[]>}
 */
export async function findStarts(campus, text, stepFree) {
  const position = LNG_LAT.exec(text.trim());
  const atDoor = (place) => place && { nodeId: place.doorNodeId };
  const start =
    campus.qrAnchors.find(({ code }) => code === text) ??
    atDoor(placeWritten(campus, text)) ??
    (campus.nodes.some(({ id }) => id === text) ? { nodeId: text } : null);
  if (start) return [start];
  if (position) return snapped(campus, position, stepFree);

  const alike = findAnchor(campus, text) ?? atDoor(placeAlike(campus, text));
  if (alike) return [alike];
  throw new InputError(`"${text}" is no QR code, place code, place id, node id or lng,lat.`);
}
