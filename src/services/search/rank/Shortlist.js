import { difference, intersection, membersOf } from '../bitSet.js';

const MAX_RESULTS = 50;

/** The results of one search, filled with one set of equal matches after another. */
export class Shortlist {
  /** @param allowed The set of places that may be listed. @param [costTo] Breaks ties. */
  constructor(places, allowed, costTo) {
    this.places = places;
    this.unlisted = allowed;
    this.costTo = costTo;
    this.results = [];
    /** Whether a match had to be left out. */
    this.hasMore = false;
  }

  /** Lists the members of `set`, which matched alike. Returns `hasMore`. */
  add(set, match) {
    const candidates = intersection(set, this.unlisted);
    if (candidates === null) return this.hasMore;
    const { results, places } = this;
    const listed = results.length;
    const room = MAX_RESULTS - listed;
    const chosen = this.costTo
      ? this.nearest(candidates, room + 1)
      : membersOf(candidates, room + 1);
    for (let at = 0, count = Math.min(room, chosen.length); at < count; at++) {
      results[listed + at] = { place: places[chosen[at]], match };
    }
    this.hasMore = chosen.length > room;
    if (!this.hasMore) this.unlisted = difference(this.unlisted, candidates);
    return this.hasMore;
  }

  /** Lists scored candidates, each `{ places, match, score }`, the lowest score first. */
  addByScore(candidates) {
    candidates
      .sort((a, b) => a.score - b.score)
      .some(({ places, match }) => this.add(places, match));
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
