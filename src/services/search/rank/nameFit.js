// How much of a place's name a query leaves over.

const MOST_SPARE = 12;
const NAMING_ROLES = ['name', 'number', 'slight'];

/** Whether a clue speaks of the place's name, and not only of its kind or whereabouts. */
export const speaksOfName = ({ sense }) => NAMING_ROLES.includes(sense.role);

/** Makes a test of whether some senses account for a word of a name. */
export function coverageOf(senses) {
  const known = new Map();
  const covers = ({ keys, forms }) =>
    senses.some(
      (sense) =>
        sense.keys.some((key) => keys.includes(key)) ||
        sense.beginnings.some((start) => forms.some((form) => form.startsWith(start))),
    );
  return (token) => {
    let isCovered = known.get(token);
    if (isCovered === undefined) known.set(token, (isCovered = covers(token)));
    return isCovered;
  };
}

/** The weight of a name's words that are not covered; Infinity if it is not the name that matched. */
export function spareIn({ tokens, size }, isCovered) {
  let spare = 0;
  let isMatched = false;
  for (let i = 0; i < tokens.length; i++) {
    const token = tokens[i];
    if (token.weight === 0 && size > 0) continue;
    if (isCovered(token)) isMatched = true;
    else spare += token.weight;
  }
  return isMatched ? spare : Infinity;
}

/** The least that any of a place's names has to spare. */
export function leastSpare(names, isCovered) {
  let least = MOST_SPARE;
  for (let i = 0; i < names.length && least > 0; i++) {
    const spare = spareIn(names[i], isCovered);
    if (spare < least) least = spare;
  }
  return least;
}
