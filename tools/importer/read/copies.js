import { compareText, groupBy } from '../../collections.js';

const IDENTIFYING_TAGS = ['level', 'repeat_on', 'ref', 'qr', 'highway', 'amenity'];

// Files that overlap hold the same object twice, perhaps with other metadata.
const identityOf = ({ coordinates, role, tags }) =>
  JSON.stringify([coordinates, role, IDENTIFYING_TAGS.map((key) => tags[key])]);

const contentOf = ({ tags, id }) => JSON.stringify([tags, id]);

/** The first copy in the order of their tags, with any tags that only the others have. */
function fullestOf(copies) {
  if (copies.length === 1) return copies[0];
  const ordered = copies.toSorted((a, b) => compareText(contentOf(a), contentOf(b)));
  const tags = Object.fromEntries(
    ordered.toReversed().flatMap((copy) => Object.entries(copy.tags)),
  );
  return { ...ordered[0], tags };
}

/** Each shape once, in an order that depends on their content alone. */
export function withoutCopies(shapes) {
  const copies = groupBy(shapes, identityOf);
  return [...copies.keys()].sort(compareText).map((key) => fullestOf(copies.get(key)));
}
