import {
  formatDistanceAhead,
  formatFloorChanges,
  formatMinutes,
} from '../../src/i18n/quantities.js';
import { findAnchor } from '../../src/services/guidance/signs.js';
import { createRouter, createSearch } from '../../src/services/index.js';
import { nameRanges } from '../../src/services/search/highlight.js';

const LANGUAGES = ['ar', 'en'];
const COUNTS = Array.from({ length: 130 }, (_, count) => count);

// Engines may differ in the last bit of a sine.
const rounded = (_, value) => (typeof value === 'number' ? Number(value.toFixed(6)) : value);

/** What the services answer, as plain data. The same code runs on both engines. */
export function main({ campus, journeys, queries, scans }) {
  const { route, costsFrom } = createRouter(campus);
  const { find, search } = createSearch(campus);
  const costTo = costsFrom(campus.qrAnchors[0].nodeId, true);

  const routeFor = ({ startId, placeId, stepFree }, options) => {
    const found = route(startId, placeId, stepFree, options);
    return found && { ...found, id: found.id.length };
  };
  const routes = journeys.map((journey) => {
    const [ar, en] = LANGUAGES.map((language) =>
      routeFor(journey, { language, headingDeg: journey.headingDeg }),
    );
    const avoid = ar?.steps.flatMap((step) => step.blockable ?? []).slice(-1);
    return { journey, ar, en, detour: routeFor(journey, { avoid }) };
  });

  const searches = queries.map(({ query, category }) => {
    const places = search(query, category);
    return {
      query,
      ids: places.map(({ id }) => id),
      nearestFirst: search(query, category, { costTo }).map(({ id }) => id),
      highlights: find(query, category)
        .results.slice(0, 3)
        .map(({ place, match }) => nameRanges(place.nameAr, match)),
    };
  });

  const quantities = LANGUAGES.flatMap((language) =>
    [formatDistanceAhead, formatFloorChanges, formatMinutes].flatMap((format) =>
      COUNTS.map((count) => format(count, language)),
    ),
  );
  const anchors = scans.map((text) => findAnchor(campus, text)?.code ?? null);
  return JSON.parse(JSON.stringify({ routes, searches, quantities, anchors }, rounded));
}
