import { difference, intersection, membersOf } from '../bitSet.js';

const MAX_RESULTS = 50;

/** The results of one search, filled with one set of equal matches after another. */
export class Shortlist {
  /** @param allowed The set of places that may be listed. @param [costTo] Breaks ties. */
  constructor(places, allowed, costTo) {
    this.places = places;
    this.unlisted = allowed && allowed.slice();
    this.costTo = costTo;
    this.results = [];
    /** Whether a match had to be left out. */
    this.hasMore = false;
  }

  /** Lists sets of equal matches, each `{ places, match }`, until it is full. Returns `hasMore`. */
  addEach(found) {
    if (this.unlisted === null) return false;
    for (let i = 0; i < found.length && !this.hasMore; i++) {
      const { places, match } = found[i];
      if (places === null) continue;
      if (this.costTo) this.addNearestFirst(places, match);
      else this.addInOrder(places, match);
    }
    return this.hasMore;
  }

  // Every keystroke comes through here, so the bits are read and cleared in one pass.
  addInOrder(set, match) {
    const { results, places, unlisted } = this;
    const { clz32 } = Math;
    let count = results.length;
    for (let block = 0, blocks = set.length; block < blocks; block++) {
      if (!set[block]) continue;
      let bits = set[block] & unlisted[block];
      unlisted[block] ^= bits;
      for (const last = block * 32 + 31; bits !== 0; bits &= bits - 1) {
        if (count === MAX_RESULTS) {
          this.hasMore = true;
          return;
        }
        results[count++] = { place: places[last - clz32(bits & -bits)], match };
      }
    }
  }

  addNearestFirst(set, match) {
    const room = MAX_RESULTS - this.results.length;
    const chosen = this.nearest(intersection(set, this.unlisted), room + 1);
    chosen.slice(0, room).forEach((item) => this.results.push({ place: this.places[item], match }));
    this.hasMore = chosen.length > room;
    this.unlisted = difference(this.unlisted, set);
  }

  // Insertion into a short sorted list: most candidates fall at the first comparison.
  nearest(candidates, count) {
    const { costTo, places } = this;
    const chosen = [];
    const costs = [];
    for (const item of membersOf(candidates)) {
      const cost = costTo(places[item]);
      let position = chosen.length;
      for (; position > 0 && cost < costs[position - 1]; position--) {
        if (position === count) continue;
        chosen[position] = chosen[position - 1];
        costs[position] = costs[position - 1];
      }
      if (position === count) continue;
      chosen[position] = item;
      costs[position] = cost;
    }
    return chosen;
  }
}
