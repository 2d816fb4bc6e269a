import { findAnchor } from '../src/services/guidance/signs.js';
import { floorDescriber } from './describe.js';
import { InputError } from './InputError.js';
import { placeFinder } from './placeFinder.js';

const LNG_LAT = /^([-+]?\d+(?:\.\d+)?)\s*,\s*([-+]?\d+(?:\.\d+)?)$/;

// What a phone's GPS claims under an open sky.
const ACCURACY_M = 5;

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

const atSign = (anchor) =>
  anchor && { spot: { nodeId: anchor.nodeId, headingDeg: anchor.headingDeg ?? undefined } };

const atPlace = (place) => place && { spot: { placeId: place.id } };

function atPosition(text) {
  const [, lng, lat] = LNG_LAT.exec(text.trim()) ?? [];
  return lng && { fix: { lng: Number(lng), lat: Number(lat), accuracyM: ACCURACY_M } };
}

/** Where a route starts, for the planner. What is written exactly is preferred to what is only alike. */
export function findOrigin(campus, text) {
  const origin =
    atSign(campus.qrAnchors.find(({ code }) => code === text)) ??
    atPlace(placeWritten(campus, text)) ??
    (campus.nodes.some(({ id }) => id === text) ? { spot: { nodeId: text } } : null) ??
    atPosition(text) ??
    atSign(findAnchor(campus, text)) ??
    atPlace(placeAlike(campus, text));
  if (origin) return origin;
  throw new InputError(`"${text}" is no QR code, place code, place id, node id or lng,lat.`);
}
