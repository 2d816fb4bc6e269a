import { compareText } from '../collections.js';
import { error, warning } from '../findings.js';
import { generatedNames, withAudience } from '../importer/labels.js';
import { categoryNamed } from '../importer/tags/placeKinds.js';
import { matchRows } from './matchRows.js';
import { hasOwnEnglishName } from './ownNames.js';
import { rowSubject } from './row.js';
import { undrawnRooms } from './undrawnRooms.js';

const SINGLE_VALUES = { nameAr: 'Arabic name', nameEn: 'English name', category: 'category' };

/** Two names for a drawn room may mean that a row has the wrong code, which would mislead. */
const disagreement = (place, field, first, rival) =>
  (place.undrawn ? warning : error)(
    rowSubject(rival, 'rowsDisagree'),
    `It gives the room ${place.code || first.nameAr} another ${SINGLE_VALUES[field]} than ${first.id} does`,
    'Keep one row for each room.',
  );

/**
 * What the rows of one room say together. Two lists may each fill some of its fields, and the rows
 * under one merged code give it further names.
 */
function mergeRows(rows, place, findings) {
  const listed = {
    aliases: rows.flatMap((row) => row.aliases),
    type: rows.find((row) => row.type)?.type,
  };
  for (const field of Object.keys(SINGLE_VALUES)) {
    const first = rows.find((row) => row[field]);
    const others = rows.filter((row) => row[field] && row[field] !== first[field]);
    listed[field] = first?.[field];
    if (field !== 'category') listed.aliases.push(...others.map((row) => row[field]));
    const rival = others.find((row) => !row.isContinued);
    if (rival) findings.push(disagreement(place, field, first, rival));
  }
  return listed;
}

/** The list's category, or else the map's. A room that neither sorts goes by its listed name. */
function kindOf(place, listed) {
  const isUnsorted = place.category === 'facility' && !place.type;
  const byName = isUnsorted ? categoryNamed(listed) : undefined;
  return { category: listed.category ?? byName ?? place.category, type: listed.type ?? place.type };
}

function withListing(place, listed) {
  const sorted = { ...place, ...kindOf(place, listed) };
  const isUnnamed = Boolean(place.generatedLabel && !listed.nameAr);
  const generated = isUnnamed
    ? generatedNames({ ...sorted, code: place.code || listed.nameEn })
    : {};
  // A generated "Room 101" would hide the room's real, Arabic name from English readers.
  return withAudience({
    ...sorted,
    nameAr: listed.nameAr ?? generated.nameAr ?? place.nameAr,
    nameEn: listed.nameEn ?? (hasOwnEnglishName(place) ? place.nameEn : generated.nameEn),
    aliases: [...new Set([...place.aliases, ...listed.aliases])],
    generatedLabel: isUnnamed || undefined,
  });
}

/**
 * The campus's places, named and sorted into categories as the room lists say, and then the listed
 * rooms that the map lacks.
 */
export function applyRoomList(campus, rows) {
  const drawn = matchRows(rows, campus);
  const undrawn = undrawnRooms(drawn.undrawn, campus.places);
  const rowsByPlace = new Map([...drawn.rowsByPlace, ...undrawn.rowsByPlace]);
  const findings = [...drawn.findings, ...undrawn.findings];
  const added = [...undrawn.rowsByPlace.keys()].sort((a, b) => compareText(a.id, b.id));
  const places = [...campus.places, ...added].map((place) =>
    rowsByPlace.has(place)
      ? withListing(place, mergeRows(rowsByPlace.get(place), place, findings))
      : place,
  );
  return { places, findings };
}
