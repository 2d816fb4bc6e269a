// The one place that decides who may pass a thing, whether it is a point, a line, an area or a shaft.
import { memoize } from 'es-toolkit/function/memoize';
import { pick } from 'es-toolkit/object/pick';
import { namesOf, typeOf } from './placeKinds.js';
import { isSet, metresOf, numberOf, percentOf } from './values.js';

/**
 * @typedef {object} Passage
 * @property {'public' | 'private' | 'closed'} access a private way is used only where it is the only one
 * @property {boolean} stepFree
 */

export const NARROWEST_STEP_FREE_M = 0.7;
const HIGHEST_KERB_M = 0.03;
const STEEPEST_PERCENT = 12.5;

const words = (text) => text.split(/\s+/);

/** What each `barrier` value is to a walker. Any other is taken as solid. */
const BARRIERS = {
  open: words(`gate door entrance opening lift_gate swing_gate sliding_gate sliding_beam wicket_gate
    hampshire_gate bump_gate bollard block planter cycle_barrier height_restrictor
    toll_booth border_control checkpoint sally_port bus_trap sump_buster spikes no`),
  stepped: words(`turnstile full-height_turnstile stile horse_stile kissing_gate step steps
    cattle_grid chain rope log motorcycle_barrier`),
  kerb: ['kerb', 'curb'],
  solid: words(`wall fence hedge retaining_wall city_wall handrail railing guard_rail cable_barrier
    jersey_barrier ditch debris`),
};
const LOOSE_SURFACES =
  words(`sand gravel loose_gravel pebblestone shells woodchips grass mud dirt earth ground
  soil unpaved rock stepping_stones snow ice`);
const OPEN_WATER = ['river', 'canal', 'stream', 'drain', 'ditch'];
const STEP_COUNT_KEYS = ['step_count', 'entrance:step_count', 'door:step_count'];
const TURNING = ['revolving', 'turnstile'];
const SOFT_TRACKS = ['grade3', 'grade4', 'grade5'];
const STEP_HEIGHT_KEYS = ['wheelchair:step_height', 'step:height', 'entrance:kerb:height'];
const ROUGH = ['very_bad', 'horrible', 'very_horrible', 'impassable'];
const LOW_KERBS = ['lowered', 'flush', 'no', 'none'];
const WIDTH_KEYS =
  words(`width est_width door:width entrance:width maxwidth maxwidth:physical opening
  spacing`);
const GROUND_KEYS = ['natural', 'surface', 'smoothness', 'step_count', 'incline'];
const LISTED_KEYS =
  words(`access foot wheelchair door barrier kerb kerb:height surface smoothness incline
  step_count width`);
const ACCESS_BY_STRICTNESS = ['public', 'private', 'closed'];
const PRIVATE_ACCESS = ['private', 'delivery', 'staff', 'employees'];
const OUT_OF_USE = ['disused', 'abandoned', 'construction'];
const FORMER_THING = /^(disused|abandoned|construction):(highway|entrance|door|stairs|indoor)$/;
// On these, `barrier` tells of the fence around them or beside them.
const FENCED_THINGS = ['highway', 'indoor', 'entrance', 'amenity', 'landuse', 'leisure', 'place'];

/** @type {Passage} */
export const OPEN_TO_ALL = { access: 'public', stepFree: true };

const KIND_OF_BARRIER = new Map(
  Object.entries(BARRIERS).flatMap(([kind, values]) => values.map((value) => [value, kind])),
);

/** `open`, `stepped`, `kerb` or `solid`; undefined for a value that is not known. */
export const barrierKindOf = ({ barrier }) => KIND_OF_BARRIER.get(barrier);

const isDrop = ({ natural, waterway, tunnel, covered }) =>
  natural === 'cliff' || (OPEN_WATER.includes(waterway) && !isSet(tunnel) && !isSet(covered));

/** A fence, a wall, a cliff or open water. */
export const isSolidBarrier = (tags) =>
  tags.barrier ? (barrierKindOf(tags) ?? 'solid') === 'solid' : isDrop(tags);

export const isKerb = (tags) => barrierKindOf(tags) === 'kerb';

/** What kind of way a thing is, or was before it was closed. */
export const highwayOf = (tags) =>
  tags.highway ??
  tags['disused:highway'] ??
  tags['abandoned:highway'] ??
  tags['construction:highway'];

/** The brink of a slope, which is drawn as a line of its own. */
export const isBank = (tags) => tags.man_made === 'embankment' && !tags.highway;

export const isSteps = (tags) =>
  [highwayOf(tags), tags['area:highway'], tags.footway, tags.construction].some(
    (value) => value === 'steps' || value === 'escalator',
  );

export const isEmergencyExit = (tags) =>
  [tags.entrance, tags.exit, tags.door, tags.access].includes('emergency');

const PRAYER_NAME =
  /^((ال)?(مسجد|مصل[ىي]|جامع)( |$)|(masjid|musall?ah?)\b)|\b(mosque|prayer (hall|room))$/i;

export const isPrayerHall = (tags) =>
  typeOf(tags) === 'prayer' ||
  tags.building === 'mosque' ||
  (!tags.highway &&
    !tags.place &&
    Object.values(namesOf(tags)).some((name) => name && PRAYER_NAME.test(name)));

const isLooseGround = (tags) => ['sand', 'beach', 'mud', 'scree'].includes(tags.natural);

/** The narrowest width that the tags give, in metres; Infinity where they give none. */
export const statedWidthOf = (tags) =>
  Math.min(...WIDTH_KEYS.map((key) => metresOf(tags[key]) || Infinity));

function hasHighKerb(tags) {
  const heightM = metresOf(tags['kerb:height'] ?? (isKerb(tags) ? tags.height : undefined));
  if (!Number.isNaN(heightM)) return heightM > HIGHEST_KERB_M + 1e-9;
  return Boolean(tags.kerb || isKerb(tags)) && !LOW_KERBS.includes(tags.kerb);
}

const isSteep = (tags) =>
  isBank(tags) ||
  [tags.incline, tags['incline:value'], tags['incline:across']].some(
    (incline) =>
      incline && (Math.abs(percentOf(incline)) > STEEPEST_PERCENT || /steep/.test(incline)),
  );

const hasStep = (tags) =>
  STEP_COUNT_KEYS.some((key) => numberOf(tags[key]) > 0) ||
  STEP_HEIGHT_KEYS.some((key) => metresOf(tags[key]) > HIGHEST_KERB_M + 1e-9) ||
  [tags.steps, tags.flat_steps, tags.ford].some(isSet) ||
  (isSet(tags.stairs) && Boolean(tags.highway || tags.entrance));

function isStepFree(tags) {
  const isBarred = [tags.wheelchair, tags['door:wheelchair']].some((value) =>
    ['no', 'limited', 'bad'].includes(value),
  );
  if (isSteps(tags) || isBarred) return false;
  if (['yes', 'designated', 'only'].includes(tags.wheelchair)) return true;
  return !(
    [tags.door, tags['door:type'], tags['gate:type']].some((type) => TURNING.includes(type)) ||
    tags['obstacle:wheelchair'] === 'yes' ||
    barrierKindOf(tags) === 'stepped' ||
    (tags.barrier && !barrierKindOf(tags)) ||
    hasStep(tags) ||
    tags.elevator === 'paternoster' ||
    tags.highway === 'ladder' ||
    (isSet(tags.conveying) && isSet(tags.incline)) ||
    isSet(tags.sac_scale) ||
    hasHighKerb(tags) ||
    (tags.highway === 'crossing' && [tags['kerb:left'], tags['kerb:right']].includes('raised')) ||
    isSteep(tags) ||
    // A kerb's width is its own thickness.
    (statedWidthOf(tags) < NARROWEST_STEP_FREE_M - 1e-9 && !isKerb(tags)) ||
    LOOSE_SURFACES.includes(tags['footway:surface'] ?? tags.surface) ||
    (!tags.surface && SOFT_TRACKS.includes(tags.tracktype)) ||
    isLooseGround(tags) ||
    ROUGH.includes(tags.smoothness)
  );
}

/** Disused, being built or always shut, which no `foot=yes` overrides. */
export function isOutOfUse(tags) {
  const isGone = (key) => {
    const thing = FORMER_THING.exec(key)?.[2];
    return thing && !tags[thing];
  };
  return (
    OUT_OF_USE.some((state) => isSet(tags[state]) && tags[state] !== 'minor') ||
    [tags.highway, tags.landuse, tags.building, tags.indoor].some((value) =>
      OUT_OF_USE.includes(value),
    ) ||
    Object.keys(tags).some(isGone) ||
    tags.locked === 'yes' ||
    tags.closed === 'yes' ||
    tags.proposed === 'yes' ||
    tags.state === 'proposed' ||
    tags.smoothness === 'impassable' ||
    /^(24\/7 )?(closed|off)\b[^;]*$/.test(tags.opening_hours) ||
    /^(closed|broken|out_of_(order|service))$/.test(tags.operational_status)
  );
}

function accessOf(tags) {
  const access = tags.foot ?? tags.access;
  const isWall = barrierKindOf(tags) === 'solid' && !FENCED_THINGS.some((key) => tags[key]);
  const isFastRoad = /^trunk/.test(tags.highway) && !isSet(tags.sidewalk);
  if (isOutOfUse(tags) || ['no', 'use_sidepath', 'military'].includes(access)) return 'closed';
  if ((isWall || isFastRoad) && !tags.foot) return 'closed';
  const isBackDoor = ['service', 'garage'].includes(tags.entrance) && !access;
  return PRIVATE_ACCESS.includes(access) || isBackDoor || isEmergencyExit(tags)
    ? 'private'
    : 'public';
}

/** The tags once for each value of each list, such as `surface=asphalt;sand`. */
function readingsOf(tags) {
  const readings = LISTED_KEYS.filter((key) => tags[key]?.includes(';')).flatMap((key) =>
    tags[key].split(';').map((value) => ({ ...tags, [key]: value.trim() })),
  );
  return readings.length ? readings : [tags];
}

/** @returns {Passage} who may pass a thing with these tags. Of a list of values, the strictest counts. */
export const passageOf = memoize(
  (tags) =>
    strictestOf(
      readingsOf(tags).map((each) => ({ access: accessOf(each), stepFree: isStepFree(each) })),
    ),
  { cache: new WeakMap() },
);

/** @returns {Passage} what the ground under a thing allows, whatever the thing is */
export const groundPassageOf = (tags) => passageOf(pick(tags, GROUND_KEYS));

const strictnessOf = ({ access }) => ACCESS_BY_STRICTNESS.indexOf(access);

/** @returns {Passage} who may pass all of several things */
export const strictestOf = (passages) => ({
  access: ACCESS_BY_STRICTNESS[Math.max(0, ...passages.map(strictnessOf))],
  stepFree: passages.every(({ stepFree }) => stepFree),
});

/** Who may walk across a room, hall or building on the way to somewhere else. */
export const crossingOf = (tags) =>
  strictestOf([
    passageOf(tags),
    isPrayerHall(tags) ? { access: 'private', stepFree: true } : OPEN_TO_ALL,
  ]);

/**
 * Whether a place can be entered step-free. On toilets, `wheelchair` tells of the fittings, and goes
 * into the label. On a bus stop it tells of getting on the bus.
 */
export const admitsWheelchairs = (tags) =>
  ['toilets', 'busStop'].includes(typeOf(tags)) || passageOf(pick(tags, ['wheelchair'])).stepFree;

/** Whether one passage stops someone whom another lets through. */
export const stopsMore = (passage, other) =>
  strictnessOf(passage) > strictnessOf(other) || (other.stepFree && !passage.stepFree);

export const stopsSomeone = (tags) => stopsMore(passageOf(tags), OPEN_TO_ALL);

export const isStricter = (tags, otherTags) => stopsMore(passageOf(tags), passageOf(otherTags));
