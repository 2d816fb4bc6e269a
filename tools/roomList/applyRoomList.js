import { error } from '../findings.js';
import { generatedNames, withAudience } from '../importer/labels.js';
import { categoryNamed } from '../importer/tags/placeKinds.js';
import { matchRows } from './matchRows.js';
import { rowSubject } from './table.js';

const SINGLE_VALUES = { nameAr: 'Arabic name', nameEn: 'English name', category: 'category' };

/** What the rows of one room say together. Two lists may each fill some of its fields. */
function mergeRows(rows, place, findings) {
  const listed = {
    aliases: rows.flatMap((row) => row.aliases),
    type: rows.find((row) => row.type)?.type,
  };
  for (const [field, title] of Object.entries(SINGLE_VALUES)) {
    const first = rows.find((row) => row[field]);
    const rival = rows.find((row) => row[field] && row[field] !== first[field]);
    listed[field] = first?.[field];
    if (!rival) continue;
    findings.push(
      error(
        rowSubject(rival),
        `It gives the room ${place.code} another ${title} than ${first.id} does`,
        'Keep one row for each room.',
      ),
    );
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
  const generated = isUnnamed ? generatedNames(sorted) : {};
  // A generated "Room 101" would hide the room's real, Arabic name from English readers.
  const asGenerated = withAudience({ ...place, ...generatedNames(place) });
  const isFiller = place.generatedLabel && place.nameEn === asGenerated.nameEn;
  return withAudience({
    ...sorted,
    nameAr: listed.nameAr ?? generated.nameAr ?? place.nameAr,
    nameEn: listed.nameEn ?? (isFiller ? generated.nameEn : place.nameEn),
    aliases: [...new Set([...place.aliases, ...listed.aliases])],
    generatedLabel: isUnnamed || undefined,
  });
}

/** The campus's places, named and sorted into categories as the room lists say. */
export function applyRoomList(campus, rows) {
  const { rowsByPlace, findings } = matchRows(rows, campus);
  const places = campus.places.map((place) =>
    rowsByPlace.has(place)
      ? withListing(place, mergeRows(rowsByPlace.get(place), place, findings))
      : place,
  );
  return { places, findings };
}
