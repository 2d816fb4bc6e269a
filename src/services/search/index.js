import { createCatalogue } from './catalogue/catalogue.js';
import { gatherCandidates } from './gather/candidates.js';
import { createEvidence } from './gather/evidence.js';
import { listTiers } from './gather/tiers.js';
import { KINDS, QUALITIES } from './glossary/kinds.js';
import { cutToLimit } from './normalise.js';
import { CATEGORY_MATCH } from './rank/match.js';
import { Shortlist } from './rank/Shortlist.js';
import { createRespeller } from './read/guess/respellings.js';
import { createTextReader, isWordless } from './read/readText.js';
import { readWords } from './read/readWords.js';

const byScore = (a, b) => a.score - b.score;

/**
 * Indexes a campus's places for search. Both functions take `(query, category, { costTo })`. Equal
 * matches come in the order of `costTo(place)`, and else in the campus's own.
 * - `search` gives at most 50 places, best first.
 * - `find` gives `{ results, hasMore }`: the same places, each as `{ place, match }`, and whether more matched.
 *
 * `prepare()` indexes the names' words and the kinds of place ahead of the first query that needs them.
 */
export function createSearch(campus) {
  const catalogue = createCatalogue(campus);
  Object.assign(catalogue, createRespeller(catalogue), {
    readText: createTextReader(catalogue),
    evidenceOf: createEvidence(catalogue),
  });

  function find(text, category, options) {
    const allowed = category ? catalogue.inCategory(category) : catalogue.everyPlace;
    const shortlist = new Shortlist(catalogue.places, allowed, options?.costTo);
    const query = catalogue.readText(cutToLimit(text));
    if (!isWordless(query)) readWords(catalogue, query);

    if (query.typed === '') {
      if (category) shortlist.addEach([{ places: allowed, match: CATEGORY_MATCH }]);
    } else if (!listTiers(catalogue, query, shortlist) && query.required !== 0) {
      const candidates = gatherCandidates(catalogue, query, shortlist);
      if (candidates.length > 0) shortlist.addEach(candidates.sort(byScore));
    }
    return { results: shortlist.results, hasMore: shortlist.hasMore };
  }

  const search = (...asked) => find(...asked).results.map(({ place }) => place);

  function prepare() {
    catalogue.words();
    KINDS.forEach(catalogue.ofKind);
    QUALITIES.forEach(catalogue.ofQuality);
  }

  return { search, find, prepare };
}
