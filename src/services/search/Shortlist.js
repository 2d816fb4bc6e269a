import { drop, forEachMember, intersection } from './bitSet.js';

const MAX_RESULTS = 50;

/** The results of one search, filled with one group of equal matches after another. */
export class Shortlist {
  /** @param allowed The set of places that may be listed. @param [costTo] Breaks ties. */
  constructor(places, allowed, costTo) {
    this.places = places;
    this.unlisted = allowed && allowed.slice();
    this.costTo = costTo;
    this.results = [];
  }

  /** Lists the members of `set` that pass `accepts`. Returns true once the list is full. */
  add(set, accepts) {
    const candidates = intersection(set, this.unlisted);
    if (candidates === null) return this.results.length === MAX_RESULTS;
    const room = MAX_RESULTS - this.results.length;
    const chosen = this.costTo
      ? this.nearest(candidates, room, accepts)
      : this.first(candidates, room, accepts);
    for (let i = 0; i < chosen.length; i++) {
      drop(this.unlisted, chosen[i]);
      this.results.push(this.places[chosen[i]]);
    }
    return chosen.length === room;
  }

  first(candidates, count, accepts) {
    const chosen = [];
    forEachMember(candidates, (item) => {
      if (chosen.length === count) return true;
      if (!accepts || accepts(item)) chosen.push(item);
      return false;
    });
    return chosen;
  }

  // Insertion into a short sorted list: most candidates fall at the first comparison.
  nearest(candidates, count, accepts) {
    const { costTo, places } = this;
    const chosen = [];
    const costs = [];
    forEachMember(candidates, (item) => {
      if (accepts && !accepts(item)) return;
      const cost = costTo(places[item]);
      let position = chosen.length;
      for (; position > 0 && cost < costs[position - 1]; position--) {
        if (position === count) continue;
        chosen[position] = chosen[position - 1];
        costs[position] = costs[position - 1];
      }
      if (position === count) return;
      chosen[position] = item;
      costs[position] = cost;
    });
    return chosen;
  }
}
