// How much of a place's name a query leaves over.

const MOST_SPARE = 12;
const NAMING_ROLES = ['name', 'number', 'slight'];

/** Whether a clue speaks of the place's name, and not only of its kind or whereabouts. */
export const speaksOfName = ({ sense }) => NAMING_ROLES.includes(sense.role);

/** How many letters of a word of a name some `keys` and `beginnings` account for; Infinity for all. */
export function lettersCovered({ keys, beginnings }, { keys: own, forms }) {
  for (let i = 0; i < own.length; i++) if (keys.includes(own[i])) return Infinity;
  for (let i = 0; i < beginnings.length; i++) {
    for (let n = 0; n < forms.length; n++) {
      if (forms[n].startsWith(beginnings[i])) return beginnings[i].length;
    }
  }
  return 0;
}

/** The weight of a name's words that are not covered; Infinity if it is not the name that matched. */
export function spareIn({ tokens, size }, sought) {
  let spare = 0;
  let isMatched = false;
  for (let i = 0; i < tokens.length; i++) {
    const token = tokens[i];
    if (token.weight === 0 && size > 0) continue;
    if (lettersCovered(sought, token) > 0) isMatched = true;
    else spare += token.weight;
  }
  return isMatched ? spare : Infinity;
}

/** The least that any of a place's names has to spare. */
export function leastSpare(names, sought) {
  let least = MOST_SPARE;
  for (let i = 0; i < names.length && least > 0; i++) {
    const spare = spareIn(names[i], sought);
    if (spare < least) least = spare;
  }
  return least;
}
