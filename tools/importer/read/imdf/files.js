// Which files make an archive of IMDF, Apple's Indoor Mapping Data Format.
import path from 'node:path';

const FEATURE_TYPES = [
  'address',
  'amenity',
  'anchor',
  'building',
  'detail',
  'fixture',
  'footprint',
  'geofence',
  'kiosk',
  'level',
  'occupant',
  'opening',
  'relationship',
  'section',
  'unit',
  'venue',
];

export const IMDF_MANIFEST = 'manifest.json';

/** An archive is a zip, whichever of these its name ends in. */
export const ARCHIVE_EXTENSIONS = ['.zip', '.imdf'];

const typeOfFile = (file) =>
  /^(\w+)\.(geo)?json$/.exec(path.posix.basename(file).toLowerCase())?.[1];

/** Those of `names` that hold an archive's features, or none where they are no archive. */
export function imdfFilesAmong(names) {
  const files = names.filter((name) => FEATURE_TYPES.includes(typeOfFile(name)));
  const has = (type) => files.some((name) => typeOfFile(name) === type);
  return has('unit') && has('level') ? files : [];
}

export const isImdfFeature = (feature) => FEATURE_TYPES.includes(feature.feature_type);
