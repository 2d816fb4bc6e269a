import { compareText, groupBy } from '../../collections.js';
import { isStricter } from '../tags/passage.js';

const IDENTIFYING_TAGS = ['level', 'repeat_on', 'ref', 'qr', 'highway', 'amenity'];

// Files that overlap hold the same object twice, perhaps with other metadata.
const identityOf = ({ coordinates, role, tags }) =>
  JSON.stringify([coordinates, role, IDENTIFYING_TAGS.map((key) => tags[key])]);

const contentOf = ({ tags, id }) => JSON.stringify([tags, id]);

/** The strictest copy, with each tag of the others that adds to it or stops more people. */
function fullestOf(copies) {
  if (copies.length === 1) return copies[0];
  const ordered = copies.toSorted((a, b) => compareText(contentOf(a), contentOf(b)));
  const strictest = ordered.reduce((most, copy) =>
    isStricter(copy.tags, most.tags) ? copy : most,
  );
  let { tags } = strictest;
  for (const [key, value] of ordered.flatMap((copy) => Object.entries(copy.tags))) {
    if (tags[key] === value) continue;
    const changed = { ...tags, [key]: value };
    if (!isStricter(tags, changed) && (!tags[key] || isStricter(changed, tags))) tags = changed;
  }
  return { ...strictest, tags };
}

/** Each shape once, in an order that depends on their content alone. */
export function withoutCopies(shapes) {
  const copies = groupBy(shapes, identityOf);
  return [...copies.keys()].sort(compareText).map((key) => fullestOf(copies.get(key)));
}
