// Warnings about objects of a file that were meant to be read and cannot be.
import { atText } from '../../describe.js';
import { warning } from '../../findings.js';
import { namesOf } from '../tags/placeKinds.js';
import { cleanTags } from './cleanTags.js';

// Keys of areas that do say what they are, and are of no use here.
const OTHER_THINGS = ['indoor', 'shop', 'amenity', 'building:part', 'public_transport', 'railway'];

export const DOWNLOAD_ADVICE =
  'Download its missing members in the editor, or end the Overpass query with "out geom;".';

export const incompleteWarnings = ({ file, incomplete = [] }) =>
  incomplete
    .map(({ id, tags }) => ({ id, tags: cleanTags(tags) }))
    .filter(({ tags }) => tags.indoor || tags.building || tags.highway)
    .map(({ id, tags }) =>
      warning(
        { id, name: tags.ref ?? tags.name, where: file },
        'Some of its points are not in the file, so all or part of its shape is left out',
        DOWNLOAD_ADVICE,
      ),
    );

export const shapelessWarnings = ({ file, shapeless = [] }) =>
  shapeless
    .map(({ id, tags }) => ({ id, tags: cleanTags(tags) }))
    .filter(({ tags }) => tags.ref || tags.indoor || tags.building)
    .map(({ id, tags }) =>
      warning(
        { id, name: tags.ref, where: file },
        'It has no shape, so it is left out',
        'Draw it, or delete its row.',
      ),
    );

/** An area with a code or a level is most likely a room whose `indoor` cell was left blank. */
export const untaggedWarnings = ({ file, shapes }) =>
  shapes
    .filter(({ type, tags }) => type === 'Polygon' && (tags.ref || tags.level))
    .filter(({ role, tags }) => !role && !OTHER_THINGS.some((key) => tags[key]))
    .map(({ tags, coordinates }) =>
      warning(
        {
          id: tags.ref ?? 'area',
          name: namesOf(tags).nameAr,
          where: `${file}, ${atText(coordinates[0][0])}`,
        },
        'It is left out, because no tag says what it is',
        'Give it indoor=room, indoor=corridor or building=yes.',
      ),
    );
