// What IMDF's categories and properties are in OpenStreetMap's tags.

const each = (categories, tags) =>
  Object.fromEntries(categories.split(/\s+/).map((category) => [category, tags]));

// Units are walled, and are joined by their openings alone.
const PASSAGE = { indoor: 'room', room: 'corridor' };
export const SOLID = { indoor: 'column' };
const UNITS = {
  ...each('walkway walkway.island movingwalkway footbridge platform terrace', PASSAGE),
  ...each('brick column concrete drywall glass structure wood opentobelow vegetation', SOLID),
  lobby: { indoor: 'room', room: 'lobby' },
  unenclosedarea: { indoor: 'area' },
  ramp: { ...PASSAGE, ramp: 'yes' },
  steps: { ...PASSAGE, wheelchair: 'no' },
  stairs: { indoor: 'room', stairs: 'yes' },
  escalator: { indoor: 'room', stairs: 'yes', conveying: 'yes' },
  elevator: { indoor: 'room', highway: 'elevator' },
  nonpublic: { indoor: 'room', access: 'private' },
  road: {},
};

const PAVED = { highway: 'pedestrian', area: 'yes' };
const OUTDOOR_UNITS = {
  ...each('walkway walkway.island movingwalkway footbridge platform terrace', PAVED),
  ...each('ramp unenclosedarea', PAVED),
  ...each('steps stairs escalator', { highway: 'steps', area: 'yes' }),
  vegetation: { landuse: 'grass' },
  fieldofplay: { leisure: 'pitch' },
  parking: { amenity: 'parking' },
};

// The categories of units, amenities and occupants whose names are not `room` values as they stand.
const ROOM_VALUES = {
  conferenceroom: 'conference',
  huddleroom: 'meeting',
  ...each('theater movietheater', 'auditorium'),
  firstaid: 'first_aid',
  ...each('foodservice eatingdrinking coffee', 'cafeteria'),
  ...each('prayerroom meditation', 'prayer'),
  serverroom: 'technical',
  copymachine: 'copyshop',
  information: 'reception',
};

/** What a place of this category is: `restroom.female.wheelchair`, `classroom`, `atm`. */
export function placeTags(category) {
  const [kind, ...qualities] = category.split('.');
  const flags = qualities.filter((word) => /^(male|female|unisex|wheelchair)$/.test(word));
  // These say nothing, and would hide what an occupant says of its room.
  if (['room', 'unspecified'].includes(category)) return {};
  if (kind !== 'restroom') return { room: ROOM_VALUES[category] ?? category };
  return { room: 'toilets', ...Object.fromEntries(flags.map((flag) => [flag, 'yes'])) };
}

export function unitTags({ category, name }, isOutdoors) {
  if (isOutdoors) return OUTDOOR_UNITS[category] ?? {};
  // Makers blank out what visitors may not see as one unit, with no doors.
  const isBlanked = labelsIn(name).every(([, text]) => /^non.?public$/i.test(text));
  if (category === 'nonpublic' && isBlanked) return SOLID;
  return UNITS[category] ?? { indoor: 'room', ...placeTags(category) };
}

const OPENINGS = {
  'pedestrian.principal': { entrance: 'main' },
  emergencyexit: { entrance: 'emergency' },
  ...each('service automobile bicycle', { access: 'private' }),
};
const DOORS = {
  open: { door: 'no' },
  revolving: { door: 'revolving' },
  ...each('turnstile turnstile.fullheight turnstile.waistheight', { barrier: 'turnstile' }),
};

export const openingTags = ({ category, door }) => ({
  door: 'yes',
  ...OPENINGS[category],
  ...DOORS[door?.type],
});

/** Who may pass a unit or an opening. */
export function accessTags({ restriction, access_control: controls, accessibility }) {
  const checks = [controls ?? []].flat().filter((control) => control !== 'guard');
  return {
    ...((restriction || checks.length > 0) && { access: 'private' }),
    ...(checks.includes('outofservice') && { access: 'no' }),
    ...([accessibility].flat().includes('wheelchair') && { wheelchair: 'yes' }),
  };
}

// IMDF has no field for a room's number, so makers put it in a name.
const LOOKS_LIKE_CODE = /^(?=.*\p{Nd})\p{L}{0,3}[ .-]?[\p{Nd}\p{L}./-]{1,9}$/u;

/** A label in each of its languages, as `[language, text]`. */
export const labelsIn = (labels) =>
  Object.entries(typeof labels === 'string' ? { '': labels } : (labels ?? {}))
    .filter(([, text]) => typeof text === 'string')
    .map(([language, text]) => [language.split('-')[0].toLowerCase(), text]);

/** The tags of a feature's `name` and `alt_name`. */
export function nameTags({ name, alt_name: otherName }) {
  const labels = Object.entries({ name, alt_name: otherName }).flatMap(([key, inEach]) =>
    labelsIn(inEach).map(([language, text]) => [key, language, text]),
  );
  const isCode = ([, , text]) => LOOKS_LIKE_CODE.test(text.trim());
  const words = labels.filter((label) => !isCode(label));
  return {
    ref: labels.find(isCode)?.[2],
    name: words.find(([key]) => key === 'name')?.[2],
    ...Object.fromEntries(words.map(([key, language, text]) => [`${key}:${language}`, text])),
  };
}
